import type { RunFacts } from '@kilopaw/rules';
import { anAccount, aRun } from '@kilopaw/rules/testing';

import { runMonths } from './run-months';

function monthsOf(...runs: RunFacts[]) {
  return runMonths(anAccount({ runs }).runs);
}

it('lists months and their runs newest first', () => {
  const [may, earlyJune, lateJune] = ['05-20', '06-02', '06-25'].map((day) =>
    aRun({ startedAt: `2026-${day}T07:00:00.000Z` }),
  );

  expect(monthsOf(earlyJune, may, lateJune)).toMatchObject([
    { name: 'June 2026', data: [{ id: lateJune.id }, { id: earlyJune.id }] },
    { name: 'May 2026', data: [{ id: may.id }] },
  ]);
});

it('files a run at 00:10 on New Year’s Day in Paris under January', () => {
  const run = aRun({ startedAt: '2026-12-31T23:10:00.000Z', utcOffsetMinutes: 60 });

  expect(monthsOf(run)[0].name).toBe('January 2027');
});

it('totals only the runs that count', () => {
  const [month] = monthsOf(aRun({ meters: 5000 }), aRun({ meters: 100 }));

  expect(month).toMatchObject({ runCount: 1, meters: 5000, data: { length: 2 } });
});

it('does not list an import that duplicates another run', () => {
  const own = aRun();

  expect(monthsOf(own, aRun({ source: 'import' }))[0].data).toMatchObject([{ id: own.id }]);
});
