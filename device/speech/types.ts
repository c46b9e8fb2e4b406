export type Speech = {
  /** Speaks after whatever is being said, over music and with the screen locked. */
  say(text: string): void;
};
