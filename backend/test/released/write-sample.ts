import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { aRecording } from '@kilopaw/rules/testing';

import { runCommand } from '@/dev/server/run-command';
import { startTestBackend, type TestBackend } from '@/dev/server/test-backend';

import { version } from '../../package.json';
import {
  anImport,
  aRoutedRecording,
  aRunner,
  daysFromNow,
  minutesInto,
  type Runner,
} from '../support/runners';

// Run at each release, with pg_dump on the PATH. It stores a database as this version writes it,
// and what the API reads from it, for released.test.ts to hold every later version to.

runCommand(async () => {
  const backend = await startTestBackend();
  await writeSample(backend).finally(backend.close);
});

async function writeSample(backend: TestBackend): Promise<void> {
  const runner = await aRunner(backend, 'sample');
  await doOneOfEverything(runner);

  const { api, session } = runner;
  const account = await api.getMe();
  const runs = await Promise.all(account.runs.map((run) => api.getRun(run.id)));
  const sample = { writtenAt: new Date(), refreshToken: session.refreshToken, account, runs };

  const options = ['--inserts', '--no-owner', '--no-privileges', backend.databaseUrl];
  const dump = execFileSync('pg_dump', options, { encoding: 'utf8' });
  // Comments, psql's own commands and settings that only some versions of PostgreSQL know.
  const statements = dump.split('\n').filter((line) => line && !/^(--|\\|SET )/.test(line));

  const neverOverwrite = { flag: 'wx' };
  writeFileSync(path.join(__dirname, `${version}.sql`), statements.join('\n'), neverOverwrite);
  writeFileSync(path.join(__dirname, `${version}.json`), JSON.stringify(sample), neverOverwrite);
}

async function doOneOfEverything({ api, petId }: Runner): Promise<void> {
  await api.putRun(randomUUID(), aRecording({ meters: 200_000, petId, rideMeters: 900 }));
  await api.buyItem('flower-daisy', petId);
  await api.buyItem('flower-poppy', petId);
  await api.adoptPet({ id: randomUUID(), name: 'ぽち 🐕' });
  await api.updateMe({ units: 'mi', healthImport: true, strideMeters: 0.85, activePetId: petId });

  const byPhone = aRoutedRecording({ startedAt: daysFromNow(-2), meters: 400, activeSeconds: 100 });
  const route = byPhone.route?.map((point, index) => ({ ...point, startsStretch: index === 30 }));
  const { run } = await api.putRun(randomUUID(), { ...byPhone, route, utcOffsetMinutes: 540 });
  await api.putRun(run.id, { ...byPhone, source: 'watch', meters: 380, avgHeartRate: 150 });
  await api.editRun(run.id, { title: `Tom's <hill> & back 🏃` });
  await api.trimRun(run.id, minutesInto(byPhone, 1.5));

  const indoor = { mode: 'indoor', steps: 6410, strideMeters: 0.78 } as const;
  await api.putRun(randomUUID(), aRecording({ ...indoor, startedAt: daysFromNow(-1) }));
  const imported = await api.putRun(randomUUID(), anImport());
  await api.putRun(randomUUID(), anImport({ sourceName: 'Strava' }));
  await api.editRun(imported.run.id, { hidden: true });
  await api.deleteRun(randomUUID());
}
