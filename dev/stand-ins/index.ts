import type { SharedFile } from '@/device/sharing/types';
import type { SignIn } from '@/device/sign-in/types';
import type { Storage } from '@/device/storage/types';

import { createStandInClock, type StandInClock } from './clock';
import { createStandInHaptics, type StandInHaptics } from './haptics';
import { createStandInHealth, type StandInHealth } from './health';
import { createStandInKeepAwake, type StandInKeepAwake } from './keep-awake';
import { createStandInLifecycle, type StandInLifecycle } from './lifecycle';
import { createStandInLocation, type StandInLocation } from './location';
import { createStandInNetwork, type StandInNetwork } from './network';
import { createStandInSharing, type StandInSharing } from './sharing';
import { createStandInSpeech, type StandInSpeech } from './speech';
import { createStandInSteps, type StandInSteps } from './steps';
import { createStandInStorage, withKeyPrefix, type StandInStorage } from './storage';
import { createStandInSystem, type StandInSystem } from './system';
import { createStandInTokenStore, type StandInTokenStore } from './token-store';
import { createStandInWatchLink, type StandInWatchLink } from './watch-link';

/** A `Device` whose parts also have controls. */
export type StandIns = {
  apiUrl: string;
  clock: StandInClock;
  haptics: StandInHaptics;
  health: StandInHealth;
  keepAwake: StandInKeepAwake;
  lifecycle: StandInLifecycle;
  location: StandInLocation;
  network: StandInNetwork;
  sharing: StandInSharing;
  signIn: SignIn;
  speech: StandInSpeech;
  steps: StandInSteps;
  storage: StandInStorage;
  system: StandInSystem;
  tokenStore: StandInTokenStore;
  watchLink: StandInWatchLink;
};

/** What the stand-ins run on: a browser, a phone or a test. */
export type Host = {
  apiUrl: string;
  startAt: number;
  disk: Storage;
  fetch: typeof fetch;
  signIn: SignIn;
  newId(): string;
  onShare?(file: SharedFile): void;
};

export function createStandIns(host: Host): StandIns {
  const clock = createStandInClock(host.startAt);
  const storage = withKeyPrefix(host.disk, 'stand-in/');
  return {
    apiUrl: host.apiUrl,
    clock,
    haptics: createStandInHaptics(),
    health: createStandInHealth({ clock, storage }),
    keepAwake: createStandInKeepAwake(),
    lifecycle: createStandInLifecycle(),
    location: createStandInLocation({ clock, storage }),
    network: createStandInNetwork(host.fetch, storage),
    sharing: createStandInSharing(host.onShare),
    signIn: host.signIn,
    speech: createStandInSpeech(),
    steps: createStandInSteps({ clock, storage }),
    storage: createStandInStorage(host.disk),
    system: createStandInSystem(host.newId),
    tokenStore: createStandInTokenStore(storage),
    watchLink: createStandInWatchLink({ clock, storage, newId: host.newId }),
  };
}
