import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import type { Speech } from './types';

export function createSpeech(): Speech {
  const voice = new Mutex();

  return {
    say(text) {
      voice
        .runExclusive(() => speakOverMusic(text))
        .catch((error: unknown) => console.warn('A cue could not be spoken.', error));
    },
  };
}

async function speakOverMusic(text: string): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
  try {
    await new Promise<void>((resolve, reject) => {
      speak(text, { language: 'en', onDone: resolve, onStopped: resolve, onError: reject });
    });
  } finally {
    // iOS keeps the music turned down for as long as our audio session is active.
    await setIsAudioActiveAsync(false);
  }
}
