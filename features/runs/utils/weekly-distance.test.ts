import { localStart, type RunFacts } from '@kilopaw/rules';
import { anAccount, aRun } from '@kilopaw/rules/testing';

import { weeklyDistance, weekName } from './weekly-distance';

/** Wednesday 1 July 2026. */
const TODAY = localStart({ startedAt: '2026-07-01T12:00:00Z', utcOffsetMinutes: 0 }).dayNumber;

function metersByWeek(...runs: RunFacts[]) {
  return weeklyDistance(anAccount({ runs }).runs, TODAY).map((week) => week.meters);
}

it('starts a week on Monday', () => {
  const sunday = aRun({ startedAt: '2026-06-28T22:00:00Z', meters: 3000 });
  const monday = aRun({ startedAt: '2026-06-29T06:00:00Z', meters: 4000 });
  const tuesday = aRun({ startedAt: '2026-06-30T06:00:00Z', meters: 5000 });

  expect(metersByWeek(sunday, monday, tuesday).slice(-2)).toEqual([3000, 9000]);
});

it('goes by the day that it was where the run started', () => {
  const mondayInTokyo = aRun({ startedAt: '2026-06-28T22:00:00Z', utcOffsetMinutes: 540 });

  expect(metersByWeek(mondayInTokyo).slice(-2)).toEqual([0, 5000]);
});

it('reaches back twelve weeks and no further', () => {
  const tooOld = aRun({ startedAt: '2026-04-12T07:00:00Z', meters: 3000 });
  const oldest = aRun({ startedAt: '2026-04-13T07:00:00Z', meters: 4000 });

  expect(metersByWeek(tooOld, oldest)).toEqual([4000, ...Array(11).fill(0)]);
});

it('leaves out a hidden run', () => {
  const hidden = aRun({ startedAt: '2026-06-30T06:00:00Z', source: 'import', hidden: true });

  expect(metersByWeek(hidden).at(-1)).toBe(0);
});

it('names past weeks by their days', () => {
  const names = weeklyDistance([], TODAY).map((week) => weekName(week, TODAY));

  expect(names.slice(-2)).toEqual(['22 Jun – 28 Jun', 'This week']);
});
