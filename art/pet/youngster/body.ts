import { part, type Body } from '../figure';

const RUMP = `
  ...+++++++++
  .+++++++++++
  .++ooooooooo
  +ooooooooooo
  oooooooooooo
  oooooooooooo
  xoooooxxxxxx
  .xxxxxxvvvvv
  .........vvv
`;

const CHEST = `
  .......oxxxvvvvv..
  ......+oxxxvvvvv..
  ....++ooxxxvvvvvv.
  +++++ooooxxvvvvvv.
  ++ooooooooowvvvvv.
  ooooooooooowwwwwww
  ooooooooooowwwwwww
  oooooooooooowwwwv.
  oooooooooooowwwwv.
  oooooooooooowwwv..
  xxxoooooooowwvv...
  vvxxxxxoooovvv....
  ..vvvvvvvvvv......
`;

const RAISED_TAIL = `
  .ww.............
  .wwww...........
  wwwwwww.........
  wwwwwwXX........
  wwwXXXXX+.......
  vwwwXXX++.......
  vXXXXX+oXX......
  XXXXoooXXX......
  .XoooXXXXo+.....
  .xoXXXXooo+.....
  ..XXXXoooooo+...
  ...Xxxooooooooo.
  .....xxxxooooooo
  .......xxxxxoooo
  ..........xxxxxx
`;

const STREAMING_TAIL = `
  wwwww..............
  wwwwwwwX+..........
  wwwwwwXXX++........
  wwwwwXXXooXX.......
  vwwwXXXooXXX+......
  .vXXXXooXXXoo+.....
  .XXXoooXXXoooo++...
  ..xxxxXXXooooooooo.
  ....xXXXXxxoooooooo
  .......Xxxxxxxxxx..
`;

const STRAP = `
  ss
  ss
  ss
  ss
  SS
`;

export const body: Body = {
  rump: part({ x: 15, y: 33 }, RUMP),
  chest: part({ x: 25, y: 30 }, CHEST),
  tails: {
    raised: part({ x: 4, y: 20 }, RAISED_TAIL),
    streaming: part({ x: 3, y: 25 }, STREAMING_TAIL),
  },
  satchelCenter: { x: 23, y: 33 },
  satchelStrap: part({ x: 26, y: 37 }, STRAP),
};
