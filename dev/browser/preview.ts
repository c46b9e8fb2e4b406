import { registerRootComponent } from 'expo';

import type { SharedFile } from '@/device/sharing/types';
import { createSignIn } from '@/device/sign-in/adapter';

import { DEV_API_URL } from '../api-url';
import { createDevApp } from '../create-dev-app';
import type { StandIns } from '../stand-ins';
import { SIGNED_IN_PATH } from './paths';

declare global {
  interface Window {
    /** For the browser's console and the acceptance checks. */
    standIns: StandIns;
  }
}

/** `?api=` names another backend, and `?speed=` the clock's first speed. */
export async function mountPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const { DevApp, standIns } = await createDevApp({
    apiUrl: query.get('api') ?? DEV_API_URL,
    clockSpeed: Number(query.get('speed') ?? 1),
    signIn: createSignIn(location.origin + SIGNED_IN_PATH),
    onShare: download,
  });
  window.standIns = standIns;
  registerRootComponent(DevApp);
}

function download({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
}
