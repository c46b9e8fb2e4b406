import type { RunMode } from '@kilopaw/rules';

/** At `installed` the watch has Kilopaw, but is out of reach or has the app closed. */
export type WatchConnection = 'unpaired' | 'not-installed' | 'installed' | 'reachable';

/** Carries text between the phone and a watch. docs/watch.md describes what the text says. */
export type WatchLink = {
  connection(): Promise<WatchConnection>;
  onConnectionChange(listener: () => void): void;
  /** The watch gets the newest message of each topic, now or when it is next in reach. */
  publish(topic: string, message: string): Promise<void>;
  openWatchApp(mode: RunMode): Promise<void>;
  /** Live messages that arrive while the app is closed are dropped. */
  onLiveMessage(listener: (message: string) => void): void;
  /** The inbox is on disk, and receives recordings while the app is closed too. */
  listInbox(): Promise<string[]>;
  readFromInbox(name: string): Promise<string>;
  removeFromInbox(name: string): Promise<void>;
  onInboxChange(listener: () => void): void;
};
