export type StepsAccess = 'granted' | 'undetermined' | 'denied' | 'unavailable';

/** Times are epoch milliseconds on the wall clock. */
export type Steps = {
  access(): Promise<StepsAccess>;
  /** Shows the system's question, if it still may be asked. */
  requestAccess(): Promise<StepsAccess>;
  /** Counts from `since`, also with the screen locked. Needs the app in front; safe to repeat. */
  start(since: number): Promise<void>;
  stop(): Promise<void>;
  /** Looks up the count at an earlier moment, also one at which the app was asleep or dead. */
  countBetween(since: number, until: number): Promise<number>;
  /** Reports all steps from `since` on. It can fall silent while the screen is locked. */
  onCount(listener: (count: number) => void): void;
};
