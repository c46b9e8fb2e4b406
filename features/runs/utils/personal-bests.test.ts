import type { RunFacts, Units } from '@kilopaw/rules';
import { anAccount, aRun } from '@kilopaw/rules/testing';

import { personalBests } from './personal-bests';

const LATER = '2026-06-20T07:00:00.000Z';

function bestsOf(runs: RunFacts[], units: Units = 'km') {
  return personalBests(anAccount({ runs }).runs, units);
}

it('takes each best from the run that set it', () => {
  const quick = aRun({ meters: 2000, bestSeconds: { '1k': 240 } });
  const long = aRun({ startedAt: LATER, meters: 6000, bestSeconds: { '1k': 290, '5k': 1500 } });

  expect(bestsOf([quick, long])).toEqual([
    { name: '1K', figure: '4:00', runId: quick.id },
    { name: '5K', figure: '25:00', runId: long.id },
    { name: 'Longest', figure: '6.00 km', runId: long.id },
  ]);
});

it('gives the longest run in miles', () => {
  expect(bestsOf([aRun({ meters: 10_000 })], 'mi')[0].figure).toBe('6.21 mi');
});

it('leaves a tied best with the earlier run', () => {
  const earlier = aRun();

  expect(bestsOf([aRun({ startedAt: LATER }), earlier])[0].runId).toBe(earlier.id);
});

it('takes no best from a run that does not count', () => {
  expect(bestsOf([aRun({ activeSeconds: 100, bestSeconds: { '1k': 20 } })])).toEqual([]);
});
