import { anAccount, anId, aPet, aRun, type AccountChanges } from '@kilopaw/rules/testing';

import { storyOf } from './pet-story';

function storyOfFirstPet(changes: AccountChanges) {
  const {
    pets: [pet = aPet()],
    runs,
  } = anAccount(changes);
  return storyOf(pet, runs);
}

function runOnDay(day: number, meters: number) {
  return aRun({ meters, startedAt: `2026-06-${day}T07:00:00.000Z` });
}

it('has no first run and no form reached before any run', () => {
  expect(storyOfFirstPet({})).toEqual({
    runCount: 0,
    forms: [
      { form: 2, isReached: false },
      { form: 3, isReached: false },
    ],
  });
});

it('takes the earliest start as the first run, whichever was stored first', () => {
  const earlier = runOnDay(10, 5000);

  expect(storyOfFirstPet({ runs: [runOnDay(12, 5000), earlier] }).firstRun?.id).toBe(earlier.id);
});

it('leaves out runs that do not count', () => {
  expect(storyOfFirstPet({ runs: [runOnDay(10, 150)] }).runCount).toBe(0);
});

it('leaves out another pet’s runs', () => {
  const other = aPet({ id: anId() });

  const story = storyOfFirstPet({ pets: [aPet(), other], runs: [aRun({ petId: other.id })] });

  expect(story.runCount).toBe(0);
});

it('dates each form to the run that reached 50 km and 200 km', () => {
  const to50 = runOnDay(12, 1000);
  const to200 = runOnDay(16, 1000);
  const runs = [runOnDay(10, 49_000), to50, runOnDay(14, 149_999), to200];

  expect(storyOfFirstPet({ runs }).forms.map(({ run }) => run?.id)).toEqual([to50.id, to200.id]);
});

it('keeps a form whose runs were deleted, without a date', () => {
  const story = storyOfFirstPet({ pets: [aPet({ form: 2 })], runs: [runOnDay(10, 5000)] });

  expect(story.forms[0]).toEqual({ form: 2, isReached: true });
});
