import type { Clock } from './clock/types';
import type { Haptics } from './haptics/types';
import type { HealthSource } from './health/types';
import type { KeepAwake } from './keep-awake/types';
import type { Lifecycle } from './lifecycle/types';
import type { Location } from './location/types';
import type { Network } from './network/types';
import type { Sharing } from './sharing/types';
import type { SignIn } from './sign-in/types';
import type { Speech } from './speech/types';
import type { Steps } from './steps/types';
import type { Storage } from './storage/types';
import type { System } from './system/types';
import type { TokenStore } from './token-store/types';
import type { WatchLink } from './watch-link/types';

/** Everything that the app takes from the phone. An entry point hands it to `createApp`. */
export type Device = {
  apiUrl: string;
  clock: Clock;
  haptics: Haptics;
  health: HealthSource;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  location: Location;
  network: Network;
  sharing: Sharing;
  signIn: SignIn;
  speech: Speech;
  steps: Steps;
  storage: Storage;
  system: System;
  tokenStore: TokenStore;
  watchLink: WatchLink;
};
