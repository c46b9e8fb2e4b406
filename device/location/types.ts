import type { Fix } from '@kilopaw/rules';

/** Only `granted` can record: an approximate position is too vague to measure a run. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'switched-off';

export type Location = {
  access(): Promise<LocationAccess>;
  /** Shows the system's question, if it still may be asked. */
  requestAccess(): Promise<LocationAccess>;
  /** Reports fixes while the app is in front. Resolves to a function that stops them. */
  preview(listener: (fix: Fix) => void): Promise<() => void>;
  /** Starts fixes that go on with the screen locked. Needs the app in front; safe to repeat. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** The system keeps a headless app awake until the listener's promise settles. */
  onFixes(listener: (fixes: Fix[]) => Promise<void>): void;
};
