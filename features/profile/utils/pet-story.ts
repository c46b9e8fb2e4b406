import { FORM_METERS, inStartOrder, type Form, type Pet, type Run } from '@kilopaw/rules';

const LATER_FORMS = [2, 3] as const;

type FormChapter = {
  form: Form;
  isReached: boolean;
  /** The run that reached it. A pet keeps a form even when the runs behind it are deleted. */
  run?: Run;
};

type PetStory = { runCount: number; firstRun?: Run; forms: FormChapter[] };

export function storyOf(pet: Pet, runs: Run[]): PetStory {
  const runsTogether = inStartOrder(runs.filter((run) => run.counted && run.petId === pet.id));
  return {
    runCount: runsTogether.length,
    firstRun: runsTogether[0],
    forms: LATER_FORMS.map((form) => ({
      form,
      isReached: pet.form >= form,
      run: runThatReaches(FORM_METERS[form], runsTogether),
    })),
  };
}

function runThatReaches(targetMeters: number, runs: Run[]): Run | undefined {
  let meters = 0;
  for (const run of runs) {
    meters += run.meters;
    if (meters >= targetMeters) return run;
  }
  return undefined;
}
