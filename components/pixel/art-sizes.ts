// Widths in art pixels. art/ draws to these, and the components scale by them.

export const GEM_SIZE = 12;
export const BELT_SIZE = 32;
export const MEDAL_SIZE = 40;
