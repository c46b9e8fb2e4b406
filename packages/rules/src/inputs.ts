import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { MAX_STRIDE_METERS, MIN_STRIDE_METERS } from './stride';

// What a runner types is checked by these schemas twice: in the form and on the server.

const MAX_PET_NAME_CHARACTERS = 20;
const MAX_RUN_TITLE_CHARACTERS = 80;

// The longest emoji takes 15 code units, but accents can be piled on one letter without end.
const MAX_CODE_UNITS_PER_CHARACTER = 16;
const CONTROL_OR_BROKEN_CHARACTER = /[\p{Cc}\p{Cs}]/u;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const STRIDE_RANGE = `Enter a stride from ${MIN_STRIDE_METERS.toFixed(2)} to ${MAX_STRIDE_METERS.toFixed(2)} m.`;

export const petNameSchema = oneLineOfText(MAX_PET_NAME_CHARACTERS).refine(
  (name) => VISIBLE_CHARACTER.test(name),
  'Give your pet a name.',
);

export const runTitleSchema = oneLineOfText(MAX_RUN_TITLE_CHARACTERS);

export const strideMetersSchema = z
  .number(STRIDE_RANGE)
  .min(MIN_STRIDE_METERS, STRIDE_RANGE)
  .max(MAX_STRIDE_METERS, STRIDE_RANGE);

/** Counts characters as a reader does, so that a family emoji or an accented letter is one. */
function oneLineOfText(maxCharacters: number): z.ZodString {
  const fits = (text: string): boolean =>
    text.length <= maxCharacters * MAX_CODE_UNITS_PER_CHARACTER &&
    countGraphemes(text) <= maxCharacters;

  return z
    .string()
    .trim()
    .refine(fits, `Use ${maxCharacters} characters or fewer.`)
    .refine(
      (text) => !CONTROL_OR_BROKEN_CHARACTER.test(text),
      'Leave out line breaks, NUL and other control characters.',
    );
}
