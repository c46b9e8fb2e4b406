import { OUTLINE } from '../../colors';
import type { Palette } from '../../picture';

/** A capital letter is the shade of its small letter. */
export const EMBLEM_COLORS: Palette = {
  o: OUTLINE,
  w: '#ffffff',
  W: '#d5cfe6',
  s: '#9a9ab8',
  S: '#5d5878',
  c: '#fff1c9',
  C: '#efc98f',
  y: '#ffdf5e',
  Y: '#f0a830',
  f: '#ff8c3a',
  F: '#d95a2b',
  r: '#f2504f',
  R: '#b52d4a',
  p: '#ffb3c7',
  P: '#ea7aa5',
  l: '#b9ec72',
  g: '#62c457',
  G: '#2f8a52',
  a: '#aeeaff',
  b: '#55a8f5',
  B: '#3a6bcf',
  v: '#9a68dc',
  n: '#c68a55',
  N: '#8a5240',
};
