import type { Recording } from '@kilopaw/rules';
import { anId, aRecording, USER_ID } from '@kilopaw/rules/testing';

import type { Phone } from './phone';

/** Queues a 5 km run on that day of June, and gives the upload its chance. Returns the run's id. */
export async function queueRun(phone: Phone, day = 10, changes: Partial<Recording> = {}) {
  const runId = anId();
  const startedAt = new Date(Date.UTC(2026, 5, day, 7)).toISOString();
  const recording = aRecording({ startedAt, ...changes });
  await phone.services.sync.saveRecording({ userId: USER_ID, runId, recording });
  await phone.settle();
  return runId;
}

export function syncStatesOn(phone: Phone) {
  return phone.view().runs.map((run) => run.syncState);
}

export async function reconnect(phone: Phone) {
  phone.standIns.network.setOffline(false);
  await phone.settle();
}
