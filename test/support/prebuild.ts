import { readFileSync } from 'node:fs';
import path from 'node:path';

import { inject } from 'vitest';

/** A path inside the copy of the project that `expo prebuild` ran in. */
export function prebuiltPath(file: string): string {
  return path.join(inject('prebuiltRoot'), file);
}

export function readPrebuilt(file: string): string {
  return readFileSync(prebuiltPath(file), 'utf8');
}
