import { anAccount, anOwnedItem, aRun, PET_ID } from '../testing';
import { gainsBetween, gainsFromRuns } from './gains';

const earlier = (meters) => aRun({ meters, startedAt: '2026-06-01T07:00:00Z' });

function gainsOf(run, { runs = [], ownedItems = [] } = {}) {
  return gainsBetween(
    anAccount({ runs, ownedItems }),
    anAccount({ runs: [...runs, run], ownedItems }),
  );
}

it('tells what a first run brought', () => {
  expect(gainsOf(aRun({ meters: 5205 }))).toMatchObject({
    meters: 5205,
    gems: 52,
    newBadges: ['first-run', '5k'],
  });
});

it('shows the pet before and after a form change', () => {
  const { pets } = gainsOf(aRun({ meters: 1000 }), { runs: [earlier(49_500)] });

  expect(pets).toMatchObject([{ before: { form: 1 }, after: { form: 2 } }]);
});

it('names a new belt', () => {
  expect(gainsOf(aRun({ meters: 2000 }), { runs: [earlier(24_000)] }).belt.code).toBe('yellow');
});

it('tells how many gems went to make up a shortfall', () => {
  const ownedItems = [anOwnedItem({ itemCode: 'flower-daisy' })];

  expect(gainsOf(aRun(), { runs: [earlier(28_000)], ownedItems })).toMatchObject({
    gems: 50,
    gemsMadeUp: 20,
  });
});

it('names the badges that a deletion locks again', () => {
  expect(gainsBetween(anAccount({ runs: [aRun()] }), anAccount()).lostBadges).toEqual([
    'first-run',
    '5k',
  ]);
});

describe('gainsFromRuns', () => {
  it('credits a run although another app has a copy of it', () => {
    const run = aRun();
    const account = anAccount({ runs: [run, aRun({ source: 'import' })] });

    expect(gainsFromRuns(account, [run.id], {}).gems).toBe(50);
  });

  it('finds the form change from the form that the pet had before', () => {
    const run = aRun({ meters: 50_000 });

    const { pets } = gainsFromRuns(anAccount({ runs: [run] }), [run.id], { [PET_ID]: 1 });

    expect(pets).toMatchObject([{ before: { form: 1 }, after: { form: 2 } }]);
  });
});
