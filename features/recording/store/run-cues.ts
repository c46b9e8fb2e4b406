import { formAfter, isLongEnoughToCount, METERS_PER_UNIT, type Form } from '@kilopaw/rules';

import type { Device } from '@/device/types';
import type { AccountView } from '@/features/account/store/account-view';

import { CONTROL_PHRASES, formPhrase, splitPhrase } from '../utils/cue-phrases';
import type { LiveRun } from './recorder-types';
import type { RecordingPreferences } from './recording-preferences';

type CueParts = {
  device: Pick<Device, 'haptics' | 'speech'>;
  preferences: RecordingPreferences;
  /** The account as it was before the run. */
  view: AccountView;
};

/** Makes a listener for one run's figures. What the run had reached at `opening` is not cued. */
export function createRunCues(parts: CueParts, opening: LiveRun): (live: LiveRun) => void {
  const { device, preferences, view } = parts;
  const { units } = view.user;
  const splitMeters = METERS_PER_UNIT[units];
  const pet = view.pets.find(({ id }) => id === opening.petId);
  let previous = opening;
  let lastSplit = { meters: opening.meters, activeSeconds: opening.activeSeconds };
  let splitsCued = splitsAt(opening);
  let formCued = formAt(opening);

  function say(text: string): void {
    if (preferences.store.getState().spokenCues) device.speech.say(text);
  }

  function splitsAt(live: LiveRun): number {
    return Math.floor(live.meters / splitMeters);
  }

  function formAt(live: LiveRun): Form {
    if (!pet) return 1;
    return formAfter(pet.meters + (isLongEnoughToCount(live) ? live.meters : 0), pet.form);
  }

  function cueSplit(live: LiveRun): void {
    if (splitsAt(live) <= splitsCued) return;
    splitsCued = splitsAt(live);

    // Figures can arrive in batches, well past the mark, so the time is scaled to one split.
    const seconds = live.activeSeconds - lastSplit.activeSeconds;
    const splitSeconds = (seconds * splitMeters) / (live.meters - lastSplit.meters);
    lastSplit = live;
    device.haptics.play('success');
    say(splitPhrase(splitsCued, splitSeconds, units));
  }

  function cueForm(live: LiveRun): void {
    if (!pet || formAt(live) <= formCued) return;
    formCued = formAt(live);
    say(formPhrase(pet.name, formCued));
  }

  return (live) => {
    if (live.pausedBy && !previous.pausedBy) say(CONTROL_PHRASES.pause);
    if (!live.pausedBy && previous.pausedBy) say(CONTROL_PHRASES.resume);
    previous = live;
    cueSplit(live);
    cueForm(live);
  };
}
