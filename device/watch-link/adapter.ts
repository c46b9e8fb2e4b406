import type { RunMode } from '@kilopaw/rules';
import { NativeModule, requireNativeModule } from 'expo';

import type { WatchConnection, WatchLink } from './types';

type WatchLinkEvents = {
  onConnectionChange(): void;
  onInboxChange(): void;
  onLiveMessage(event: { message: string }): void;
};

/** The Swift and Kotlin sides are in modules/watch-link. */
declare class WatchLinkModule extends NativeModule<WatchLinkEvents> {
  connection(): Promise<WatchConnection>;
  publish(topic: string, message: string): Promise<void>;
  openWatchApp(mode: RunMode): Promise<void>;
  listInbox(): Promise<string[]>;
  readFromInbox(name: string): Promise<string>;
  removeFromInbox(name: string): Promise<void>;
}

export function createWatchLink(): WatchLink {
  const native = requireNativeModule<WatchLinkModule>('WatchLink');

  return {
    connection: () => native.connection(),
    onConnectionChange: (listener) => native.addListener('onConnectionChange', listener),
    publish: (topic, message) => native.publish(topic, message),
    openWatchApp: (mode) => native.openWatchApp(mode),
    onLiveMessage: (listener) =>
      native.addListener('onLiveMessage', (event) => listener(event.message)),
    listInbox: () => native.listInbox(),
    readFromInbox: (name) => native.readFromInbox(name),
    removeFromInbox: (name) => native.removeFromInbox(name),
    onInboxChange: (listener) => native.addListener('onInboxChange', listener),
  };
}
