import { randomUUID } from 'node:crypto';

import { moving, routeAlong } from '@kilopaw/rules/testing';

import type { TestBackend } from '@/dev/server/test-backend';

import { aRoutedRecording, aRunnerWithGems, minutesInto, type Runner } from './runners';

type Belongings = { petId: string; runId: string; ownedId: string };
type SampleRequest = { path: string; body?: Record<string, unknown> };

const RECORDING = aRoutedRecording({ meters: 400 });

/** A valid request for each route behind sign-in, keyed as in the OpenAPI document. */
export const SIGNED_IN_REQUESTS: Record<string, (own: Belongings) => SampleRequest> = {
  'GET /me': () => ({ path: 'GET /me' }),
  'GET /me/export': () => ({ path: 'GET /me/export' }),
  'PATCH /me': ({ petId }) => ({
    path: 'PATCH /me',
    body: { activePetId: petId, units: 'mi', healthImport: true, strideMeters: 0.9 },
  }),
  'DELETE /me': () => ({ path: 'DELETE /me' }),
  'DELETE /auth/session': () => ({ path: 'DELETE /auth/session' }),
  'POST /pets': ({ petId }) => ({ path: 'POST /pets', body: { id: petId, name: 'Pip' } }),
  'PUT /runs/{id}': ({ runId, petId }) => ({
    path: `PUT /runs/${runId}`,
    body: {
      ...RECORDING,
      source: 'watch',
      petId,
      route: routeAlong([moving(10)]),
      steps: 500,
      strideMeters: 0.8,
      avgHeartRate: 150,
      sourceName: 'Watch',
      externalId: 'workout',
      rideMeters: 0,
    },
  }),
  'GET /runs/{id}': ({ runId }) => ({ path: `GET /runs/${runId}` }),
  'GET /runs/{id}/gpx': ({ runId }) => ({ path: `GET /runs/${runId}/gpx` }),
  'PATCH /runs/{id}': ({ runId }) => ({
    path: `PATCH /runs/${runId}`,
    body: { title: 'Renamed', hidden: false },
  }),
  'POST /runs/{id}/trim': ({ runId }) => ({
    path: `POST /runs/${runId}/trim`,
    body: { endedAt: minutesInto(RECORDING, 2) },
  }),
  'DELETE /runs/{id}': ({ runId }) => ({ path: `DELETE /runs/${runId}` }),
  'POST /items/{code}/buy': ({ petId }) => ({
    path: 'POST /items/flower-poppy/buy',
    body: { petId },
  }),
  'PATCH /owned/{id}': ({ ownedId }) => ({
    path: `PATCH /owned/${ownedId}`,
    body: { equipped: false },
  }),
};

export async function aRunnerWithBelongings(backend: TestBackend): Promise<Runner & Belongings> {
  const runner = await aRunnerWithGems(backend, 600);
  const { run } = await runner.api.putRun(randomUUID(), RECORDING);
  const { ownedItem } = await runner.api.buyItem('flower-daisy', runner.petId);
  return { ...runner, runId: run.id, ownedId: ownedItem.id };
}
