import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { anOwnedItem, aPet, aRecording, aRun, routeFor } from '@kilopaw/rules/testing';

import { version } from '@/package.json';

import { aPhone } from '../support/phone';
import { queueRun } from '../support/queued-runs';

// Stores what this version keeps on a phone that is offline, in mid-run, with a full queue.

async function writeSample() {
  const synced = aRun({
    meters: 52_000,
    title: 'Coast path 🌊',
    startedAt: '2026-06-01T07:00:00.000Z',
  });
  const toDelete = aRun({ startedAt: '2026-06-02T07:00:00.000Z' });
  const phone = await aPhone({
    account: {
      pets: [aPet({ name: 'もち', coat: 'mint' })],
      runs: [synced, toDelete],
      ownedItems: [anOwnedItem()],
    },
  });
  const { appearance, healthImport, recorder, sync, watch } = phone.services;
  phone.server.switches.offline = true;

  const queuedId = await queueRun(phone, 10, {
    meters: 300,
    route: routeFor(aRecording({ meters: 300 })),
  });
  await sync.editRun(queuedId, { title: 'Round the block' });
  await sync.deleteRun(toDelete.id);
  await sync.updateSettings({ units: 'mi', strideMeters: 0.85 });
  phone.standIns.health.addWorkout();
  await healthImport.turnOn();
  await appearance.setMode('dark');
  await recorder.preferences.update({ spokenCues: true, autoPause: true });
  await watch.setJoinsPhoneRuns(false);

  await recorder.start('outdoor');
  await phone.advance(75);
  await recorder.pause();

  const isTheApps = (key: string) => !key.startsWith('stand-in/') || key === 'stand-in/keychain';
  const entries = [...phone.disk.values].filter(([key]) => isTheApps(key));
  const file = path.join(__dirname, `phone-${version}.json`);
  writeFileSync(file, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`, { flag: 'wx' });
}

void writeSample();
