import type { Units } from '@kilopaw/rules';

export type System = {
  /** A random lowercase UUID. */
  newId(): string;
  /** Opens Kilopaw's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** The distance unit of the phone's region. */
  regionUnits(): Units;
  /** Calls back with the link that opened the app, and with each later one. */
  onLink(listener: (url: string) => void): () => void;
  /** For what the phone draws itself, such as scroll bars and the share sheet. */
  setAppearance(mode: 'system' | 'light' | 'dark'): void;
  /** The splash screen stays up until this is called. */
  hideSplash(): void;
};
