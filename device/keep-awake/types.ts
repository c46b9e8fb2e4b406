export type KeepAwake = {
  /** Stops the screen from locking by itself. Returns a function that lets it again. */
  hold(): () => void;
};
