import { insertEntry, type RunEntry } from './run-log';

const fixesUpTo = (seconds: number): RunEntry[] =>
  Array.from({ length: seconds }, (_, t) => ({ type: 'fix', lat: 0, lng: 0, acc: 5, t: t * 1000 }));

it.each(['pause', 'resume'] as const)('puts a watch’s late %s back in its place', (type) => {
  const entries = fixesUpTo(3);

  insertEntry(entries, { type, t: 1500, by: 'watch' });

  expect(entries.map((entry) => entry.t)).toEqual([0, 1000, 1500, 2000]);
});

it.each(['pause', 'resume'] as const)('asks for a replay after a watch’s late %s', (type) => {
  expect(insertEntry(fixesUpTo(60), { type, t: 55_000, by: 'watch' })).toBe(true);
});

it.each(['pause', 'resume'] as const)('appends an automatic %s, which needs no replay', (type) => {
  expect(insertEntry(fixesUpTo(60), { type, t: 55_000, by: 'auto-pause' })).toBe(false);
});
