import { anAccount, anOwnedItem, aRecording, aRun } from '@kilopaw/rules/testing';

import { consequencesOfDeleting, consequencesOfTrimming } from './consequences';

const run = aRun({ meters: 5000 });

it('names the distance, gems and badges that go with a run', () => {
  expect(consequencesOfDeleting(anAccount({ runs: [run] }), run.id)).toEqual([
    'Biscuit loses 5.00 km and keeps its form.',
    'You lose 50 gems.',
    'These badges lock again: First run, 5K.',
  ]);
});

it('names no badge that a later run also earns', () => {
  const account = anAccount({ runs: [run, aRun({ startedAt: '2026-06-12T07:00:00.000Z' })] });

  expect(consequencesOfDeleting(account, run.id).join()).not.toContain('badge');
});

it('says that spent gems are made up first', () => {
  const other = aRun({ startedAt: '2026-06-12T07:00:00.000Z', meters: 27_000 });
  const account = anAccount({ runs: [run, other], ownedItems: [anOwnedItem({ pricePaid: 300 })] });

  expect(consequencesOfDeleting(account, run.id)).toContain(
    'You lose 50 gems. Your items stay, and your next runs first make up the 30 gems already spent.',
  );
});

it('says that the belt changes', () => {
  const other = aRun({ startedAt: '2026-06-12T07:00:00.000Z', meters: 22_000 });

  expect(consequencesOfDeleting(anAccount({ runs: [run, other] }), run.id)).toContain(
    'Your belt changes to white.',
  );
});

it('says first that a duplicate will count instead', () => {
  const duplicate = aRun({ source: 'import', sourceName: 'Strava', meters: 5100 });

  expect(consequencesOfDeleting(anAccount({ runs: [run, duplicate] }), run.id)).toEqual([
    'The Strava recording of 5.10 km counts in its place.',
    'Biscuit gains 0.10 km.',
    'You gain 1 gem.',
  ]);
});

it('says that nothing changes for a run that does not count', () => {
  const falseStart = aRun({ meters: 50 });

  expect(consequencesOfDeleting(anAccount({ runs: [falseStart] }), falseStart.id)).toEqual([
    'Your distance, gems and badges stay the same.',
  ]);
});

it('warns that a trim leaves too little to count', () => {
  const trimmed = aRecording({ meters: 150 });

  expect(consequencesOfTrimming(anAccount({ runs: [run] }), run.id, trimmed)[0]).toBe(
    'The Phone recording of 0.15 km will not count.',
  );
});
