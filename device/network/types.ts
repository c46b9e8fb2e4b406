export type Network = {
  fetch: typeof fetch;
  /** Calls back each time the phone gains a connection. */
  onReconnect(listener: () => void): void;
};
