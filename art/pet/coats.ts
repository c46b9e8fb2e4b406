import type { Coat } from '@kilopaw/rules';

import { OUTLINE } from '../colors';
import type { Palette } from '../picture';

type Ramp = {
  fur: [light: string, base: string, shade: string, marking: string, crease: string];
  cream: [base: string, shade: string, deepShade: string];
  iris: string;
};

const RAMPS: Record<Coat, Ramp> = {
  cocoa: {
    fur: ['#dba26b', '#bd7f50', '#985c42', '#744238', '#56303a'],
    cream: ['#fff1d6', '#ecc9a4', '#c99f88'],
    iris: '#c9793a',
  },
  ember: {
    fur: ['#ff9a55', '#f2643a', '#c9413a', '#922c42', '#66233f'],
    cream: ['#fff3dc', '#f7c9a6', '#d99a8a'],
    iris: '#f0a23a',
  },
  marigold: {
    fur: ['#ffdc5e', '#fbb52b', '#e0862a', '#b05a2e', '#7a3a34'],
    cream: ['#fffae3', '#f7dba4', '#dbb084'],
    iris: '#c9793a',
  },
  jade: {
    fur: ['#72dd8e', '#2fb67c', '#1f8b72', '#1c6464', '#224252'],
    cream: ['#f8fbdc', '#c8e2b4', '#94ba9e'],
    iris: '#e8b23c',
  },
  cobalt: {
    fur: ['#74b2ff', '#4483f0', '#385ecb', '#35429c', '#302c68'],
    cream: ['#f3f8ff', '#c2d3f5', '#97a5dc'],
    iris: '#57cdf0',
  },
  snow: {
    fur: ['#f7faff', '#e0e8f6', '#b9c6e3', '#8e9bc8', '#636594'],
    cream: ['#ffffff', '#dbe2f3', '#b3bcdb'],
    iris: '#55aef2',
  },
  blush: {
    fur: ['#ffdfe0', '#fcbcc9', '#ea94b0', '#c96d98', '#8c4672'],
    cream: ['#fffaf3', '#f8dad6', '#dfb0bb'],
    iris: '#e0608f',
  },
  mint: {
    fur: ['#dcfae2', '#aeebd0', '#7ccdbb', '#55a3a6', '#3d6a7c'],
    cream: ['#fffff4', '#d9edd9', '#a9cbc2'],
    iris: '#33b5a5',
  },
  lilac: {
    fur: ['#ecdfff', '#d0bbf7', '#ac93e3', '#866bc2', '#5b448c'],
    cream: ['#fffaff', '#e5d8f2', '#bfaedb'],
    iris: '#a273f0',
  },
};

/** What each letter in the pet's grids stands for. */
export function coatPalette(coat: Coat): Palette {
  const { fur, cream, iris } = RAMPS[coat];
  const [light, base, shade, marking, crease] = fur;
  const [creamBase, creamShade, creamDeepShade] = cream;
  return {
    '+': light,
    o: base,
    x: shade,
    X: marking,
    '%': crease,
    w: creamBase,
    v: creamShade,
    u: creamDeepShade,
    i: iris,
    p: '#ffa9a3',
    r: '#e8647c',
    '*': '#ffffff',
    '#': OUTLINE,
  };
}
