import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { Picture } from './picture';
import { encodePng, pngShows } from './png';

/** A PNG to make. The path starts at the repository's root. */
export type ArtImage = { path: string; picture: Picture };

export type ArtFile = ArtImage | { path: string; text: string };

export function isCurrent(file: ArtFile): boolean {
  if (!existsSync(file.path)) return false;
  const stored = readFileSync(file.path);
  return 'picture' in file ? pngShows(stored, file.picture) : stored.toString() === file.text;
}

export function writeArtFile(file: ArtFile): void {
  mkdirSync(dirname(file.path), { recursive: true });
  writeFileSync(file.path, 'picture' in file ? encodePng(file.picture) : file.text);
}
