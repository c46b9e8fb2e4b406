import { Readable } from 'node:stream';

import { formatRunDate, type RunFacts, type RunSource } from '@kilopaw/rules';
import { ZipFile } from 'yazl';

import { inSnapshot } from '../db/database';
import { listRoutes, loadRoute, type RunKey } from '../db/stored-runs';
import { readAccount } from './accounts';
import type { Context } from './context';
import { writeGpx } from './gpx';
import { Refusal } from './refusal';
import { getRun } from './runs';

/** The name never holds text that a runner typed, so it is safe in a header and on any disk. */
export type Download = { name: string; content: Readable };

export async function exportRun(context: Context, key: RunKey): Promise<Download> {
  const { route, ...run } = await getRun(context, key);
  if (!route?.length) throw new Refusal('no-route');

  return { name: `kilopaw-${dateOf(run)}.gpx`, content: streamOf(writeGpx(run, route)) };
}

/** The zip is written as it is downloaded, with one route in memory at a time. */
export async function exportAccount({ db }: Context, userId: string): Promise<Download> {
  const { account, routes } = await inSnapshot(db, async (tx) => ({
    ...(await readAccount(tx, userId)),
    routes: await listRoutes(tx, userId),
  }));
  const runsById = new Map(account.runs.map((run) => [run.id, run]));

  async function* loadGpx(run: RunFacts, source: RunSource): AsyncGenerator<string> {
    // A run that is deleted during the download leaves an empty track.
    const route = (await loadRoute(db, { userId, runId: run.id }, source)) ?? [];
    yield* writeGpx(run, route);
  }

  const zip = new ZipFile();
  const content = zip.outputStream as Readable;
  // yazl passes on no error of an entry's stream, which would leave the download hanging.
  const abandon = (error: Error): void => void content.destroy(error);

  zip.addBuffer(Buffer.from(JSON.stringify(account, null, 2)), 'account.json');
  for (const { runId, source } of routes) {
    const run = runsById.get(runId);
    if (!run) continue;
    zip.addReadStreamLazy(`routes/${dateOf(run)}-${runId}-${source}.gpx`, (provide) =>
      provide(null, streamOf(loadGpx(run, source)).on('error', abandon)),
    );
  }
  zip.end();
  return { name: 'kilopaw-export.zip', content };
}

function streamOf(chunks: AsyncIterable<string>): Readable {
  return Readable.from(chunks, { objectMode: false });
}

function dateOf(run: RunFacts): string {
  return formatRunDate(run, 'yyyy-MM-dd');
}
