import fc from 'fast-check';

import { anAccount, aRun } from '../testing';

const SEVEN_AM = Date.parse('2026-06-10T07:00:00Z');

/** A run from one minute after 07:00 to another. */
function during(id, from, to, changes = {}) {
  const startedAt = new Date(SEVEN_AM + from * 60_000).toISOString();
  const activeSeconds = (to - from) * 60;
  return aRun({ id, startedAt, activeSeconds, meters: activeSeconds * 3, ...changes });
}

const imported = (id, from, to, changes = {}) =>
  during(id, from, to, { source: 'import', ...changes });
const counted = (...runs) => anAccount({ runs }).runs.filter((run) => run.counted);
const countedIds = (...runs) => counted(...runs).map((run) => run.id);

it('counts both of two runs that overlap by under half of the shorter', () => {
  expect(countedIds(imported('a', 0, 40), imported('b', 21, 61))).toEqual(['a', 'b']);
});

it('counts one of two runs that overlap by exactly half', () => {
  expect(countedIds(imported('a', 0, 40), imported('b', 20, 60))).toEqual(['a']);
});

it('counts one of two copies of a workout that ends as it starts', () => {
  const noLength = { endedAt: new Date(SEVEN_AM).toISOString() };
  const copies = [imported('a', 0, 40, noLength), imported('b', 0, 40, noLength)];

  expect(countedIds(...copies)).toEqual(['a']);
});

it('keeps our own recording over a later import', () => {
  expect(countedIds(during('own', 0, 40), imported('other', 2, 41))).toEqual(['own']);
});

it('keeps our own recording over an earlier import', () => {
  expect(countedIds(imported('other', 2, 41), during('own', 0, 40))).toEqual(['own']);
});

it('keeps the import that was stored first', () => {
  expect(countedIds(imported('first', 2, 40), imported('second', 0, 45))).toEqual(['first']);
});

it('keeps the longer of our own two recordings', () => {
  const watch = during('watch', 0, 40, { source: 'watch', meters: 8000 });

  expect(countedIds(during('phone', 0, 40, { meters: 7900 }), watch)).toEqual(['watch']);
});

it('keeps an imported marathon over a 300 m phone run inside it', () => {
  const marathon = imported('marathon', 0, 240, { meters: 42_195 });

  expect(countedIds(during('phone', 10, 12, { meters: 300 }), marathon)).toEqual(['marathon']);
});

it('keeps an imported marathon over a phone that measured 300 m in the same four hours', () => {
  const marathon = imported('marathon', 0, 240, { meters: 42_195 });

  expect(countedIds(during('phone', 0, 240, { meters: 300 }), marathon)).toEqual(['marathon']);
});

it('keeps a watch’s run over a phone that was left recording at home all day', () => {
  const watch = during('watch', 10, 70, { source: 'watch' });

  expect(countedIds(during('phone', 0, 600, { meters: 400 }), watch)).toEqual(['watch']);
});

it('does not let a false start suppress a real run', () => {
  const falseStart = during('false-start', 0, 40, { meters: 50 });

  expect(countedIds(falseStart, imported('real', 0, 40))).toEqual(['real']);
});

it('lets a hidden import go on suppressing its duplicate', () => {
  expect(countedIds(imported('a', 0, 40, { hidden: true }), imported('b', 0, 40))).toEqual([]);
});

it('does not let a run that lost suppress a third', () => {
  const chain = [imported('a', 0, 40), imported('b', 20, 60), imported('c', 40, 80)];

  expect(countedIds(...chain)).toEqual(['a', 'c']);
});

it('names the run that is kept in a loser’s place', () => {
  const { runs } = anAccount({ runs: [during('own', 0, 40), imported('other', 2, 41)] });

  expect(runs[1]).toMatchObject({ uncountedReason: 'duplicate', duplicateOf: 'own' });
});

describe('for any pile of overlapping runs', () => {
  const anyRun = fc
    .tuple(
      fc.uuid(),
      fc.nat(120),
      fc.integer({ min: 2, max: 90 }),
      fc.constantFrom('phone', 'import'),
      fc.constantFrom({}, { meters: 300 }),
    )
    .map(([id, from, minutes, source, distance]) =>
      during(id, from, from + minutes, { source, ...distance }),
    );
  const anyPile = fc.uniqueArray(anyRun, { selector: (run) => run.id });
  const forAnyPile = (check) => fc.assert(fc.property(anyPile, check), { seed: 7, numRuns: 300 });

  function sharedPartOfShorter(a, b) {
    const start = Math.max(Date.parse(a.startedAt), Date.parse(b.startedAt));
    const end = Math.min(Date.parse(a.endedAt), Date.parse(b.endedAt));
    return (end - start) / 1000 / Math.min(a.activeSeconds, b.activeSeconds);
  }

  it('no two counted runs are duplicates', () => {
    forAnyPile((pile) => {
      const kept = counted(...pile);
      const shares = kept.flatMap((a, index) =>
        kept.slice(0, index).map((b) => sharedPartOfShorter(a, b)),
      );

      expect(Math.max(...shares)).toBeLessThan(0.5);
    });
  });

  it('every run counts or lost to one that does', () => {
    forAnyPile((pile) => {
      const keptIds = anAccount({ runs: pile }).runs.map((run) => run.duplicateOf ?? run.id);

      expect(new Set(keptIds)).toEqual(new Set(countedIds(...pile)));
    });
  });
});
