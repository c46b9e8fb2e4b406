import { Mutex } from 'async-mutex';

import type { Device } from '@/device/types';

import { writeMessage, type PhoneMessage } from '../protocol/messages';
import { hasWatchApp, type WatchStore } from './watch-state';

export type Publisher = {
  /** Never rejects: a message that cannot be sent goes with the next `republish`. */
  publish(message: PhoneMessage): Promise<void>;
  /** Sends the newest message of each type again, for a watch that has only now appeared. */
  republish(): Promise<void>;
};

export function createPublisher(
  { watchLink, clock }: Pick<Device, 'watchLink' | 'clock'>,
  store: WatchStore,
): Publisher {
  const newestByType = new Map<string, string>();
  // Native calls can overtake each other, which would leave an older message as the newest.
  const sending = new Mutex();

  async function send(type: string, text: string): Promise<void> {
    if (!hasWatchApp(store.getState())) return;
    try {
      await sending.runExclusive(() => watchLink.publish(type, text));
    } catch (error) {
      console.warn(`The ${type} message did not go to the watch.`, error);
    }
  }

  return {
    publish(message) {
      const text = writeMessage(message, clock.now());
      newestByType.set(message.type, text);
      return send(message.type, text);
    },
    async republish() {
      for (const [type, text] of newestByType) await send(type, text);
    },
  };
}
