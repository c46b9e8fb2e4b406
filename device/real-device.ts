import { createClock } from './clock/adapter';
import { createHaptics } from './haptics/adapter';
import { createHealth } from './health/adapter';
import { createKeepAwake } from './keep-awake/adapter';
import { createLifecycle } from './lifecycle/adapter';
import { createLocation } from './location/adapter';
import { createNetwork } from './network/adapter';
import { createSharing } from './sharing/adapter';
import { createSignIn } from './sign-in/adapter';
import { createSpeech } from './speech/adapter';
import { createSteps } from './steps/adapter';
import { createStorage } from './storage/adapter';
import { createSystem } from './system/adapter';
import { createTokenStore } from './token-store/adapter';
import type { Device } from './types';
import { createWatchLink } from './watch-link/adapter';

export function createRealDevice(apiUrl: string): Device {
  return {
    apiUrl,
    clock: createClock(),
    haptics: createHaptics(),
    health: createHealth(),
    keepAwake: createKeepAwake(),
    lifecycle: createLifecycle(),
    location: createLocation(),
    network: createNetwork(),
    sharing: createSharing(),
    signIn: createSignIn(),
    speech: createSpeech(),
    steps: createSteps(),
    storage: createStorage(),
    system: createSystem(),
    tokenStore: createTokenStore(),
    watchLink: createWatchLink(),
  };
}
