import { fixesAlong, moving, ROUTE_STARTED_AT } from '@kilopaw/rules/testing';

import type { RecordingMessage } from '@/features/watch/protocol/messages';
import type { RunState } from '@/features/watch/protocol/run-state';

const ENDED_AT = ROUTE_STARTED_AT + 1_500_000;

export function aRunState(overrides: Partial<RunState> = {}): RunState {
  return {
    runId: 'a3e57b90-1c4d-4f6e-b8a2-9d0c5e7f1a34',
    ownerId: '0b9f6c1e-52a7-4d38-9c41-7e2d8a5f3b60',
    petId: '6d1c84f2-3e9b-47a5-8f20-b4c7e1a9d253',
    mode: 'outdoor',
    startedAt: ROUTE_STARTED_AT,
    status: 'running',
    changedAt: ROUTE_STARTED_AT,
    ...overrides,
  };
}

/** A watch's recording of 5 km outdoors in 25 minutes. */
export function aRecordingMessage(
  overrides: Partial<RecordingMessage['recording']> = {},
  run: Partial<RunState> = {},
): RecordingMessage {
  return {
    type: 'recording',
    run: aRunState({ status: 'stopped', changedAt: ENDED_AT, ...run }),
    recording: {
      startedAt: ROUTE_STARTED_AT,
      endedAt: ENDED_AT,
      utcOffsetMinutes: 120,
      activeSeconds: 1500,
      meters: 5000,
      pauses: [],
      fixes: fixesAlong([moving(5000)]),
      ...overrides,
    },
  };
}
