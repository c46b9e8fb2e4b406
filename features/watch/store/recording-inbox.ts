import { Mutex } from 'async-mutex';

import type { WatchLink } from '@/device/watch-link/types';
import type { Sync } from '@/features/sync/store/sync';

import { readWatchMessage } from '../protocol/messages';
import { toRecording } from '../utils/to-recording';
import type { Publisher } from './publisher';
import type { RunMirror } from './run-mirror';
import type { InboxProblem, WatchStore } from './watch-state';

const RUN_IDS_PER_RECEIPT = 100;

type RecordingInbox = {
  /** Moves every recording that has arrived into its owner's upload queue. */
  collect(): Promise<void>;
};

type Dependencies = {
  watchLink: WatchLink;
  sync: Sync;
  mirror: RunMirror;
  publisher: Publisher;
  store: WatchStore;
};

export function createRecordingInbox(dependencies: Dependencies): RecordingInbox {
  const { watchLink, sync, mirror, publisher, store } = dependencies;
  const collecting = new Mutex();
  // Memory is enough: a watch that missed a receipt sends the recording again, and gets another.
  const storedRunIds: string[] = [];

  async function collectOne(name: string): Promise<InboxProblem | null> {
    const message = readWatchMessage(await watchLink.readFromInbox(name));
    if (message.type === 'newer') return 'newer';
    if (message.type !== 'recording') return 'malformed';

    const { ownerId, runId } = message.run;
    // The stop goes first, so that a Summary that it opens holds back this upload too.
    await mirror.hearOfRecording(message.run);
    await sync.saveRecording({ userId: ownerId, runId, recording: toRecording(message) });

    storedRunIds.push(runId);
    await publisher.publish({ type: 'receipt', runIds: storedRunIds.slice(-RUN_IDS_PER_RECEIPT) });
    await watchLink.removeFromInbox(name);
    return null;
  }

  async function collectAll(): Promise<void> {
    let inboxProblem: InboxProblem | null = null;
    for (const name of await watchLink.listInbox()) {
      const problem = await collectOne(name).catch((): InboxProblem => 'not-stored');
      inboxProblem ??= problem;
    }
    store.setState({ inboxProblem });
  }

  return { collect: () => collecting.runExclusive(collectAll) };
}
