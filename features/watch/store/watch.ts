import type { Device } from '@/device/types';
import type { AccountService } from '@/features/account/store/account';
import type { Recorder, RunCommand } from '@/features/recording/store/recorder-types';
import type { Sync } from '@/features/sync/store/sync';

import { readWatchMessage } from '../protocol/messages';
import { createKnownRuns } from './known-runs';
import { createPublisher } from './publisher';
import { createRecordingInbox } from './recording-inbox';
import { createRunMirror } from './run-mirror';
import { shareRunnerProfile } from './runner-profile';
import { createWatchStore, hasWatchApp, type WatchStore } from './watch-state';

const JOINS_KEY = 'watch-joins-phone-runs';
const STATUS_AFTER = { pause: 'paused', resume: 'running', stop: 'stopped' } as const;

export type Watch = {
  store: WatchStore;
  /** Looks for the watch and collects its recordings again. Never rejects. */
  refresh(): Promise<void>;
  /** Takes effect at once. Rejects if the choice could not be stored. */
  setJoinsPhoneRuns(joinsPhoneRuns: boolean): Promise<void>;
};

type Dependencies = { device: Device; sync: Sync; account: AccountService; recorder: Recorder };

/** The phone's half of docs/watch.md. */
export function createWatch({ device, sync, account, recorder }: Dependencies): Watch {
  const { watchLink, storage } = device;
  const store = createWatchStore();
  const publisher = createPublisher(device, store);
  const knownRuns = createKnownRuns(storage);
  const mirror = createRunMirror({ account, recorder, knownRuns, publisher });
  const inbox = createRecordingInbox({ watchLink, sync, mirror, publisher, store });

  async function checkConnection(): Promise<void> {
    const connection = await watchLink.connection();
    store.setState({ connection });
    if (connection !== 'reachable') recorder.showWatchFigures(null);
    await publisher.republish();
  }

  async function refresh(): Promise<void> {
    await Promise.all([checkConnection().catch(warn), inbox.collect().catch(warn)]);
  }

  async function forward({ type, run, at, by }: RunCommand): Promise<void> {
    // An auto-pause stays on the phone, which may have been left at home.
    if (by !== 'runner') return;
    if (type !== 'start') return mirror.tellOfCommand(run.runId, STATUS_AFTER[type], at);
    if (!store.getState().joinsPhoneRuns) return;

    await mirror.tellOfStart(run);
    if (hasWatchApp(store.getState())) await watchLink.openWatchApp(run.mode);
  }

  async function loadJoinsPhoneRuns(): Promise<void> {
    store.setState({ joinsPhoneRuns: (await storage.get(JOINS_KEY)) !== 'false' });
  }

  function setJoinsPhoneRuns(joinsPhoneRuns: boolean): Promise<void> {
    store.setState({ joinsPhoneRuns });
    return storage.set(JOINS_KEY, String(joinsPhoneRuns));
  }

  async function hearLive(text: string): Promise<void> {
    const message = readWatchMessage(text);
    if (message.type === 'live') await mirror.hearLive(message);
  }

  recorder.onCommand((command) => forward(command).catch(warn));
  watchLink.onLiveMessage((text) => hearLive(text).catch(warn));
  watchLink.onInboxChange(() => inbox.collect().catch(warn));
  watchLink.onConnectionChange(refresh);
  device.lifecycle.onChange((isForeground) => {
    if (isForeground) void refresh();
  });
  void account.ready.then(() => shareRunnerProfile(account, publisher));
  loadJoinsPhoneRuns().catch(warn);
  void refresh();

  return { store, refresh, setJoinsPhoneRuns };
}

// The watch repeats its state and keeps its recordings, so a failure here loses nothing.
function warn(error: unknown): void {
  console.warn('The link to the watch failed.', error);
}
