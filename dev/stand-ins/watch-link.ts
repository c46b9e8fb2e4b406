import type { RunMode } from '@kilopaw/rules';
import type { StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/device/storage/types';
import type { WatchConnection, WatchLink } from '@/device/watch-link/types';
import { writeMessage, type WatchMessage } from '@/features/watch/protocol/messages';

import type { StandInClock } from './clock';
import { createWatchApp, type WatchAppState } from './watch/watch-app';

export type StandInWatchLink = WatchLink & {
  /** What the watch itself knows and shows. */
  store: StoreApi<WatchAppState>;
  /** Pairs the watch, or brings it back into reach. */
  connect(): void;
  disconnect(): void;
  unpair(): void;
  start(mode: RunMode): void;
  pause(): void;
  resume(): void;
  stop(): void;
  setSpeed(metersPerSecond: number): void;
  /** These two pass any text to the phone, as a faulty or newer watch app might. */
  deliverLive(text: string): void;
  deliverToInbox(name: string, text: string): void;
  dropListeners(): void;
};

type Listeners = {
  connection?: () => void;
  live?: (message: string) => void;
  inbox?: () => void;
};

type Dependencies = { clock: StandInClock; storage: Storage; newId(): string };

const CONNECTIONS: Record<WatchAppState['pairing'], WatchConnection> = {
  unpaired: 'unpaired',
  connected: 'reachable',
  disconnected: 'installed',
};

/** A watch and the radio link to it. It starts unpaired. */
export function createStandInWatchLink({ clock, storage, newId }: Dependencies): StandInWatchLink {
  const app = createWatchApp({ clock, storage, newId, send: sendToPhone });
  const undeliveredByTopic = new Map<string, string>();
  const inbox = new Map<string, string>();
  let listeners: Listeners = {};

  function isConnected(): boolean {
    return app.store.getState().pairing === 'connected';
  }

  function sendToPhone(message: WatchMessage): void {
    if (!isConnected()) return;
    const text = writeMessage(message, clock.now());
    if (message.type === 'live') listeners.live?.(text);
    else deliverToInbox(`${message.run.runId}.json`, text);
  }

  function deliverToInbox(name: string, text: string): void {
    inbox.set(name, text);
    listeners.inbox?.();
  }

  function deliverToWatch(): void {
    const messages = [...undeliveredByTopic.values()];
    undeliveredByTopic.clear();
    messages.forEach(app.hear);
  }

  app.store.subscribe((state, previous) => {
    if (state.pairing === previous.pairing) return;
    listeners.connection?.();
    if (!isConnected()) return;
    app.greet();
    deliverToWatch();
  });

  return {
    connection: async () => CONNECTIONS[app.store.getState().pairing],
    async publish(topic, message) {
      undeliveredByTopic.set(topic, message);
      if (isConnected()) deliverToWatch();
    },
    async openWatchApp() {
      if (!isConnected()) throw new Error('No watch is in reach.');
      app.greet();
    },
    listInbox: async () => [...inbox.keys()],
    async readFromInbox(name) {
      const text = inbox.get(name);
      if (text === undefined) throw new Error(`The inbox has no ${name}.`);
      return text;
    },
    async removeFromInbox(name) {
      inbox.delete(name);
    },
    onConnectionChange(listener) {
      listeners.connection = listener;
    },
    onLiveMessage(listener) {
      listeners.live = listener;
    },
    onInboxChange(listener) {
      listeners.inbox = listener;
    },

    store: app.store,
    connect: () => app.store.setState({ pairing: 'connected' }),
    disconnect: () => app.store.setState({ pairing: 'disconnected' }),
    unpair: () => app.store.setState(app.store.getInitialState()),
    start: app.start,
    pause: () => app.command('paused'),
    resume: () => app.command('running'),
    stop: () => app.command('stopped'),
    setSpeed: (metersPerSecond) => app.store.setState({ metersPerSecond }),
    deliverLive: (text) => listeners.live?.(text),
    deliverToInbox,
    dropListeners() {
      listeners = {};
    },
  };
}
