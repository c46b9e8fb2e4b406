export const openPhones = new Set<{ kill(): void }>();
