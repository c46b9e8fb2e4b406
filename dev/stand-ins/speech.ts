import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Speech } from '@/device/speech/types';

export type StandInSpeech = Speech & { transcript: StoreApi<{ lines: string[] }> };

export function createStandInSpeech(): StandInSpeech {
  const transcript = createStore<{ lines: string[] }>(() => ({ lines: [] }));

  return {
    say: (text) => transcript.setState(({ lines }) => ({ lines: [...lines, text] })),
    transcript,
  };
}
