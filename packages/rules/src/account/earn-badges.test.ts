import { BADGE_CODES } from '../badges';
import { anAccount, anId, aPet, aRun, PET_ID } from '../testing';

const DAY_MS = 86_400_000;
const MONDAY_1_JUNE = Date.parse('2026-06-01T07:00:00Z');
const secondPet = aPet({ id: anId() });

const onDay = (day, changes = {}) =>
  aRun({
    petId: PET_ID,
    startedAt: new Date(MONDAY_1_JUNE + day * DAY_MS).toISOString(),
    ...changes,
  });
const onDays = (...days) => days.map((day) => onDay(day));
const one = (changes) => [onDay(0, changes)];
const startingAt = (time) => one({ startedAt: `2026-06-01T${time}:00Z` });
const series = (count, daysApart) =>
  Array.from({ length: count }, (_, index) => onDay(index * daysApart));
const inTwoMonths = (meters, lastPetId = PET_ID) => [
  onDay(0, { meters: meters - 1000 }),
  onDay(30, { meters: 1000, petId: lastPetId }),
];

const badgesOf = (runs) => anAccount({ runs, pets: [aPet(), secondPet] }).badges;
const codesOf = (runs) => badgesOf(runs).map((badge) => badge.code);

// Each badge, with runs that just earn it and runs that just miss it.
const CASES = [
  ['first-run', one({ meters: 200 }), one({ meters: 199 })],
  ['5k', one({ meters: 5000 }), one({ meters: 4999 })],
  ['10k', one({ meters: 10_000 }), one({ meters: 9999 })],
  ['15k', one({ meters: 15_000 }), one({ meters: 14_999 })],
  ['half-marathon', one({ meters: 21_097 }), one({ meters: 21_096 })],
  ['30k', one({ meters: 30_000 }), one({ meters: 29_999 })],
  ['marathon', one({ meters: 42_195 }), one({ meters: 42_194 })],
  ['ultra', one({ meters: 50_000 }), one({ meters: 49_999 })],
  ['runs-10', series(10, 1), series(9, 1)],
  ['runs-50', series(50, 1), series(49, 1)],
  ['runs-100', series(100, 1), series(99, 1)],
  ['runs-250', series(250, 1), series(249, 1)],
  ['total-100', inTwoMonths(100_000), inTwoMonths(99_999)],
  ['total-500', inTwoMonths(500_000), inTwoMonths(499_999)],
  ['total-1000', inTwoMonths(1_000_000), inTwoMonths(999_999)],
  ['one-hour', one({ activeSeconds: 3600 }), one({ activeSeconds: 3599 })],
  ['two-hours', one({ activeSeconds: 7200 }), one({ activeSeconds: 7199 })],
  ['three-days', onDays(0, 1, 2), onDays(0, 0.5, 1, 3)],
  ['seven-days', series(7, 1), onDays(0, 1, 2, 3, 4, 5, 7)],
  ['weekend', onDays(5, 6), onDays(6, 12)],
  ['big-month', [onDay(0, { meters: 95_000 }), onDay(29)], inTwoMonths(100_000)],
  ['twelve-months', series(12, 70), series(11, 70)],
  ['welcome-back', onDays(0, 30), onDays(0, 29)],
  ['early-bird', startingAt('04:00'), startingAt('03:59')],
  ['early-bird', startingAt('05:59'), startingAt('06:00')],
  ['night-owl', startingAt('21:00'), startingAt('20:59')],
  ['night-owl', startingAt('03:59'), startingAt('04:00')],
  ['first-indoor', one({ mode: 'indoor' }), one({ mode: 'outdoor' })],
  ['first-watch', one({ recordedBy: ['phone', 'watch'] }), one({ source: 'import' })],
  ['second-form', inTwoMonths(50_000), inTwoMonths(50_000, secondPet.id)],
  ['third-form', inTwoMonths(200_000), inTwoMonths(199_999)],
  ['new-friend', one({ petId: secondPet.id }), one({ petId: PET_ID })],
];

describe.each(CASES)('%s', (code, enough, notEnough) => {
  it('is earned by the run that meets it', () => {
    const { id, startedAt } = enough.at(-1);
    const earnedAt = new Date(startedAt).toISOString();

    expect(badgesOf(enough)).toContainEqual({ code, runId: id, earnedAt });
  });

  it('stays locked just short of that', () => {
    expect(codesOf(notEnough)).not.toContain(code);
  });
});

it('has a case above for every badge', () => {
  expect([...new Set(CASES.map(([code]) => code))]).toEqual(BADGE_CODES);
});

it('has thirty badges', () => {
  expect(BADGE_CODES).toHaveLength(30);
});

it('moves a badge to an earlier run that arrives late', () => {
  const [later, earlier] = onDays(5, 0);

  expect(badgesOf([later, earlier])[0]).toMatchObject({ code: 'first-run', runId: earlier.id });
});

it('counts 00:10 on New Year’s Day in Paris as the seventh day', () => {
  const inParis = (startedAt) => aRun({ startedAt, utcOffsetMinutes: 60 });
  const december = [26, 27, 28, 29, 30, 31].map((day) => inParis(`2026-12-${day}T10:00:00Z`));

  expect(codesOf([...december, inParis('2026-12-31T23:10:00Z')])).toContain('seven-days');
});
