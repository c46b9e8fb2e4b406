import { anAccount, anId, anOwnedItem, aPet, aRun, PET_ID } from '../testing';
import { settleAccount } from './settle-account';

const outcomeOf = (run, changes = {}) => anAccount({ runs: [aRun(run)], ...changes }).runs[0];

describe('counting', () => {
  it('counts a run of exactly 200 m and 60 s', () => {
    expect(outcomeOf({ meters: 200, activeSeconds: 60 }).counted).toBe(true);
  });

  it.each([
    ['shorter than 200 m', { meters: 199 }, 'too-short'],
    ['briefer than 60 s', { meters: 300, activeSeconds: 59 }, 'too-short'],
    ['faster than 12 m/s', { meters: 1201, activeSeconds: 100 }, 'too-fast'],
    ['hidden', { source: 'import', hidden: true }, 'hidden'],
    [
      'imported from before the adoption',
      { source: 'import', startedAt: '2025-12-01T07:00:00Z' },
      'before-adoption',
    ],
  ])('does not count a run that is %s', (_, run, uncountedReason) => {
    expect(outcomeOf(run)).toMatchObject({ counted: false, uncountedReason, gemsAwarded: 0 });
  });

  it('leaves an uncounted run out of the total', () => {
    expect(anAccount({ runs: [aRun({ meters: 199 })] }).user.totalMeters).toBe(0);
  });
});

describe('pets', () => {
  const second = aPet({ id: anId(), adoptedAt: '2026-06-01T00:00:00Z' });
  const pets = [aPet({ form: 3 }), second];

  it('gives a run to the pet that it names', () => {
    expect(outcomeOf({ petId: PET_ID }, { pets }).petId).toBe(PET_ID);
  });

  it.each([
    ['2025-01-01T07:00:00Z', PET_ID],
    ['2026-05-31T23:50:00Z', PET_ID],
    ['2026-06-01T07:00:00Z', second.id],
  ])('gives a run at %s that names no pet to the one active then', (startedAt, petId) => {
    expect(outcomeOf({ startedAt }, { pets }).petId).toBe(petId);
  });

  it('grows only the pet that ran', () => {
    const account = anAccount({ pets, runs: [aRun({ petId: second.id, meters: 50_000 })] });

    expect(account.pets).toMatchObject([{ meters: 0 }, { meters: 50_000, form: 2 }]);
  });

  it('keeps a form when the run that reached it is deleted', () => {
    const grown = anAccount({ runs: [aRun({ meters: 50_000 })] });

    expect(settleAccount({ ...grown, runs: [] }).pets).toMatchObject([{ meters: 0, form: 2 }]);
  });
});

describe('gems', () => {
  const flower = anOwnedItem({ itemCode: 'flower-daisy' });

  it('rounds each run’s gems down by itself', () => {
    const runs = [aRun({ meters: 5299 }), aRun({ meters: 299, startedAt: '2026-06-11T07:00:00Z' })];

    expect(anAccount({ runs }).user.gems).toBe(54);
  });

  it('takes off what was spent', () => {
    expect(anAccount({ runs: [aRun({ meters: 45_000 })], ownedItems: [flower] }).user.gems).toBe(
      150,
    );
  });

  it('owes what was spent beyond the runs that still count', () => {
    const { user } = anAccount({ runs: [aRun({ meters: 10_000 })], ownedItems: [flower] });

    expect(user).toMatchObject({ gems: 0, gemsOwed: 200 });
  });
});

it('changes nothing when it settles a settled account', () => {
  const account = anAccount({ runs: [aRun(), aRun({ source: 'import' }), aRun({ meters: 10 })] });

  expect(settleAccount(account)).toEqual(account);
});
