import { registerRootComponent } from 'expo';
import { lazy, type ComponentType } from 'react';

import { createApp } from '@/app/create-app';
import { createRealDevice } from '@/device/real-device';
import { createSignIn } from '@/device/sign-in/adapter';

import { DEV_API_URL } from './api-url';
import { createDevApp } from './create-dev-app';

// The entry of a phone's development build: the real sensors for a real run, or else stand-ins.

async function loadDevApp(): Promise<{ default: ComponentType }> {
  const { DevApp } = await createDevApp({ apiUrl: DEV_API_URL, signIn: createSignIn() });
  return { default: DevApp };
}

if (process.env.EXPO_PUBLIC_REAL_DEVICE === '1') {
  registerRootComponent(createApp(createRealDevice(DEV_API_URL)).App);
} else {
  registerRootComponent(lazy(loadDevApp));
}
