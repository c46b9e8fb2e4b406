export type Clock = {
  /** The wall clock, in epoch milliseconds. The runner or the network can set it back. */
  now(): number;
  /** Milliseconds that never go back, but may stand still while the phone sleeps. */
  monotonicNow(): number;
  /** Minutes east of UTC in the phone's time zone at that moment. */
  utcOffsetMinutes(at: number): number;
};
