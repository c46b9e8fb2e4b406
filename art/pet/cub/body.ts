import { part, type Body } from '../figure';

const RUMP = `
  ....+++++oooo
  ..+++++oooooo
  .+++ooooooooo
  .+ooooooooooo
  ooooooooooooo
  ooooooooooooo
  xoooooooooooo
  .xooooooxxxxx
  ..xxxxxxvvvvv
  ....xxxvvvvvv
`;

const CHEST = `
  oooooooooooo..
  ooxxxxxxxxxx..
  ooxxxxxxvvvvvv
  oooxxxxxvvvvvv
  ooooxxxvvvvvvv
  ooooooowwwwwwv
  ooooooowwwwwwv
  xxooooowwwwwv.
  vvvvvvvwwwvv..
  vvvvvvvvvv....
`;

const RAISED_TAIL = `
  .ww...........
  .wwwww........
  wwwwwwww......
  wwwwwwwXX.....
  wwwwXXXXX+....
  vwwwwXXX++....
  vXvwwXX++oo...
  XXXXXX+oooo...
  .XXXoooooooo..
  .xxooooooooooo
  ..xxxoooooooo.
  ....xxxxxoooo.
  .......xxxxxxx
`;

const STREAMING_TAIL = `
  ......wwX+.........
  ...wwwwwXX+++......
  wwwwwwXXXoo++......
  .wwwwwwXXoooo+.....
  .vwwwwwXXoooooooo..
  ..vwwwXXXooooooooo.
  ...vvwwXXxooooooooo
  .....vvXXxxxxxxxxx.
  .......Xxxxx.......
`;

const STRAP = `
  ss
  ss
  ss
  ss
  SS
`;

export const body: Body = {
  rump: part({ x: 16, y: 38 }, RUMP),
  chest: part({ x: 27, y: 38 }, CHEST),
  tails: {
    raised: part({ x: 6, y: 29 }, RAISED_TAIL),
    streaming: part({ x: 3, y: 35 }, STREAMING_TAIL),
  },
  satchelCenter: { x: 20, y: 39 },
  satchelStrap: part({ x: 23, y: 43 }, STRAP),
};
