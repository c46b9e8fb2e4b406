import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';

import type { Recorder, RecorderState } from '../store/recorder-types';

declare module '@/hooks/use-services' {
  interface Services {
    recorder: Recorder;
  }
}

export function useRecorder(): Recorder {
  return useServices().recorder;
}

export function useRecorderState<Part>(select: (state: RecorderState) => Part): Part {
  return useStore(useRecorder().store, select);
}
