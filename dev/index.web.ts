import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { SIGNED_IN_PATH } from './browser/paths';

// The entry of the browser preview. Skia must find CanvasKit loaded when the app imports it.

async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run too early
  const { mountPreview } = require('./browser/preview') as typeof import('./browser/preview');
  await mountPreview();
}

if (location.pathname === SIGNED_IN_PATH) maybeCompleteAuthSession();
else void startPreview();
