import { FOOT_LINE, FRAME_SIZE } from '@/features/pet/sprite/sheet-layout';

import { OUTLINE } from '../colors';
import { at, compose, draw, fill, outline, type Layer, type Picture } from '../picture';

// The cub waits in here until it is adopted. Only its eyes show, so the coat stays a surprise.

const PALETTE = {
  '+': '#f9d892',
  o: '#e3ab62',
  x: '#bd7c4a',
  X: '#8a523f',
  r: '#e8505b',
  R: '#b5354f',
  p: '#ffb3ab',
  w: '#fff8ea',
  '*': '#ffffff',
  '#': OUTLINE,
};

const LID = `
  ..............++++oo..............
  .............+o....ox.............
  .............+o....ox.............
  ........+++++Xx++++Xx+oooo........
  .....++++o+++o+++o+++oxoooxoo.....
  ...++++o+++o+++xoooxoooxoooxoox...
  ..+++o+++xoooxoooxoooxoooxoooxxx..
  .xxxxxxxxxxxxxxxxxxxxxxxxxXXXXXXX.
  +++o+++o+++o+++o+++o+++o+oooxoooxo
  ooxoooxoooxoooxoooxoooxoooxxxxXxxx
`;

const HAMPER = `
  +++o+wwppwwppwwppww++o+++oooxoooxo
  ooxoopprrpprrpprrppoxoooxoxxxxXxxx
  .XXXXpprrpprrpprrppXXXXXXXXXXXXXX.
  .oooxXwppwwppwwppwXxoooxoooxxxxXx.
  .+++oxXppwwppwwppXxo+++xoooxoooXx.
  .oooxoxXRpprrppRXxoxoooxoooxxxxXx.
  .xxxxxxxXppRRppXxxxxxxxxxxxxXXXXX.
  .+x+++x+oXwppwXo++x+++xoooxoooXxx.
  .oxoooxoooXppXxoooxoooxoooxxxxXxx.
  ..xxxxxxxxxXXxxxxxxxxxxxxxxXXXXX..
  ..++x+++x+++x+++x+++xoooxoooXxxx..
  ..ooxoooxoooxoooxoooxoooxxxxXxxx..
  ...xxxxxxxxxxxxxxxxxxxxxXXXXXXX...
  ....ooxoooxoooxoooxoooXxxxXxxx....
  ......XXXXXXXXXXXXXXXXXXXXXX......
`;

const EYES = {
  right: `
    .****.....****.
    ******...******
    ***##*...***##*
    ***##*...***##*
    .****.....****.
  `,
  left: `
    .****.....****.
    ******...******
    *##***...*##***
    *##***...*##***
    .****.....****.
  `,
  smiling: `
    .****.....****.
    **..**...**..**
    *....*...*....*
    ...............
  `,
};

type BasketPose = { gap: number; eyes?: keyof typeof EYES; shift?: number; hop?: number };

const PEEK: BasketPose[] = [
  { gap: 7 },
  { gap: 7 },
  { gap: 7 },
  { gap: 7 },
  { gap: 7, eyes: 'left' },
  { gap: 7, eyes: 'left' },
  { gap: 7, eyes: 'left' },
  { gap: 7 },
  { gap: 7, eyes: 'smiling' },
  { gap: 8, eyes: 'smiling' },
  { gap: 7, eyes: 'smiling' },
  { gap: 3 },
  { gap: 1 },
  { gap: 1 },
  { gap: 3 },
  { gap: 5 },
];

const RATTLE: BasketPose[] = [
  { gap: 1, shift: -1 },
  { gap: 1, shift: 1 },
  { gap: 1, shift: -1 },
  { gap: 1, hop: 2 },
  { gap: 5, hop: 3, eyes: 'smiling' },
  { gap: 8, hop: 2, eyes: 'smiling' },
  { gap: 7, eyes: 'smiling' },
  { gap: 1 },
];

export function basketFrames(): Picture[] {
  return [...PEEK, ...RATTLE].map(basketFrame);
}

function basketFrame({ gap, eyes = 'right', shift = 0, hop = 0 }: BasketPose): Picture {
  const hamper = draw(HAMPER, PALETTE);
  // The outline adds a pixel on every side.
  const size = FRAME_SIZE - 2;
  const bottom = FOOT_LINE - 2 - hop;
  const rim = bottom - hamper.height;

  function restingOn(y: number, picture: Picture): Layer {
    return at(picture, Math.floor((size - picture.width) / 2) + shift, y - picture.height);
  }

  const basket = compose(size, size, [
    restingOn(rim, fill(hamper.width - 6, gap, OUTLINE)),
    restingOn(rim - 1, draw(EYES[eyes], PALETTE)),
    restingOn(rim - gap, draw(LID, PALETTE)),
    restingOn(bottom, hamper),
  ]);
  return outline(basket, OUTLINE);
}
