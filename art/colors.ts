/** The line around every character and object: a deep plum, which is softer than black. */
export const OUTLINE = '#33203a';
