export type Lifecycle = {
  /** False while the screen is locked, another app is in front, or the start was headless. */
  isForeground(): boolean;
  /** Returns a function that stops listening. */
  onChange(listener: (isForeground: boolean) => void): () => void;
};
