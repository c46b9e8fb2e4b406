import { part, type Body } from '../figure';

const RUMP = `
  ...++++++ooo
  .+++++oooooo
  .++ooooooooo
  +ooooooooooo
  oooooooooooo
  oooooooooooo
  xooooooooooo
  xxoooooxxxxx
  .xxxxxxvvvvv
  ...xxxvvvvvv
`;

const CHEST = `
  oooooooooooo.
  oooooooooooo.
  oooxxxxxvvvvv
  ooooxxxxvvvvv
  oooooxxvvvvvv
  oooooooovvvvv
  ooooooowwwwww
  xxooooowwwww.
  vvvvvvvwwwv..
  vvvvvvvvvv...
`;

const RAISED_TAIL = `
  ....www.....
  ..wwwwww....
  .wwwwwww....
  .wwwwwwwv...
  wwwwwwwvX...
  wwXwwXvXX...
  XXXXXXXXXo..
  +XXXXXXooo..
  ++oooooooo..
  .+ooooooooo.
  .ooooooooooo
  ..xxoooooooo
  ...xxxxxxxxx
  ......xxxxxx
`;

const STREAMING_TAIL = `
  ....wwXX++.....
  ..wwwwwXX+++...
  wwwwwwXXXooo+..
  .wwwwwwXXooooo.
  .wwwwwXXXoooooo
  ..vwwwwXXoooooo
  ...vvvXXXxxxxxx
  .....vXXxxxx...
`;

const STRAP = `
  ss
  ss
  ss
  ss
  SS
`;

export const body: Body = {
  rump: part({ x: 16, y: 39 }, RUMP),
  chest: part({ x: 26, y: 39 }, CHEST),
  tails: {
    raised: part({ x: 7, y: 31 }, RAISED_TAIL),
    streaming: part({ x: 3, y: 37 }, STREAMING_TAIL),
  },
  satchelCenter: { x: 22, y: 41 },
  satchelStrap: part({ x: 23, y: 44 }, STRAP),
};
