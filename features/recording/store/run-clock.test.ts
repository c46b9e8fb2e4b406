import { createStandInClock } from '@/dev/stand-ins/clock';

import { createRunClock } from './run-clock';

const START = Date.parse('2026-05-04T07:00:00Z');
const MINUTE = 60_000;

function clockSetBackTenMinutesAfterFive() {
  const phoneClock = createStandInClock(START);
  const runClock = createRunClock(phoneClock, START, []);
  phoneClock.advance(5 * MINUTE);
  phoneClock.setBack(10 * MINUTE);
  phoneClock.advance(MINUTE);
  return runClock;
}

it('runs on when the wall clock is set back', () => {
  expect(clockSetBackTenMinutesAfterFive().now()).toBe(START + 6 * MINUTE);
});

it('moves a fix stamped by the changed clock forward', () => {
  expect(clockSetBackTenMinutesAfterFive().place(START - 4.5 * MINUTE)).toBe(START + 5.5 * MINUTE);
});

it('leaves a fix stamped before the change where it is', () => {
  expect(clockSetBackTenMinutesAfterFive().place(START + 4 * MINUTE)).toBe(START + 4 * MINUTE);
});

it('takes a fix from the future as arriving now', () => {
  const runClock = createRunClock(createStandInClock(START), START, []);

  expect(runClock.place(START + 60 * MINUTE)).toBe(START);
});

it('counts the time that the phone slept', () => {
  const phoneClock = createStandInClock(START);
  const runClock = createRunClock({ ...phoneClock, monotonicNow: () => 0 }, START, []);

  phoneClock.advance(20 * MINUTE);

  expect(runClock.now()).toBe(START + 20 * MINUTE);
});

it('does not reopen before its last entry when the clock was set back while the app was dead', () => {
  const lastEntry = { type: 'steps', t: START + 5 * MINUTE, count: 800 } as const;

  const runClock = createRunClock(createStandInClock(START - MINUTE), START, [lastEntry]);

  expect(runClock.now()).toBe(lastEntry.t);
});
