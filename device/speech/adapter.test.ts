import { setImmediate as settled } from 'node:timers/promises';

import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import { createSpeech } from './adapter';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function say(...cues: string[]) {
  cues.forEach(createSpeech().say);
  await settled();
}

async function finishSpeaking() {
  jest.mocked(speak).mock.lastCall?.[1]?.onDone?.();
  await settled();
}

it('speaks over music, with the screen locked and the ringer off', async () => {
  await say('Run paused.');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: true,
    playsInSilentMode: true,
  });
});

it('gives the music its volume back after a cue', async () => {
  await say('Run paused.');

  await finishSpeaking();

  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[true], [false]]);
});

it('starts a cue only when the one before has ended', async () => {
  await say('First.', 'Second.');
  expect(speak).toHaveBeenCalledTimes(1);

  await finishSpeaking();

  expect(speak).toHaveBeenLastCalledWith('Second.', expect.anything());
});
