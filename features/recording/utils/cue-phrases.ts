import { FORM_NAMES, formatCountOf, type Form, type Units } from '@kilopaw/rules';

const UNIT_WORDS: Record<Units, string> = { km: 'kilometre', mi: 'mile' };

export const CONTROL_PHRASES = { pause: 'Run paused.', resume: 'Run resumed.' };

/** "2 kilometres. 5 minutes 3 seconds per kilometre." */
export function splitPhrase(splitCount: number, splitSeconds: number, units: Units): string {
  const unit = UNIT_WORDS[units];
  return `${formatCountOf(splitCount, unit)}. ${spokenDuration(splitSeconds)} per ${unit}.`;
}

export function formPhrase(petName: string, form: Form): string {
  return `${petName} has grown into a ${FORM_NAMES[form]}!`;
}

function spokenDuration(totalSeconds: number): string {
  const wholeSeconds = Math.round(totalSeconds);
  const minutes = formatCountOf(Math.floor(wholeSeconds / 60), 'minute');
  const seconds = wholeSeconds % 60;
  return seconds === 0 ? minutes : `${minutes} ${formatCountOf(seconds, 'second')}`;
}
