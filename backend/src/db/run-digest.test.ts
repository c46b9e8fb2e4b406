import { toTimedRun } from '@kilopaw/rules';
import { anId, aRun } from '@kilopaw/rules/testing';

import { fromDigest, toDigest } from './run-digest';

it.each([
  aRun({ petId: anId(), mode: 'indoor', recordedBy: ['phone', 'watch'], utcOffsetMinutes: 540 }),
  aRun({ petId: undefined, source: 'import', hidden: true }),
])('gives back what settling reads of a run from $source', (run) => {
  const timed = toTimedRun(run);

  const stored = JSON.stringify(toDigest(timed));

  expect(timed).toMatchObject(fromDigest(JSON.parse(stored)));
});
