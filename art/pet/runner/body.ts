import { part, type Body } from '../figure';

const RUMP = `
  ....++++++++++
  ..++++++++++++
  .+++oooooooooo
  .+oooooooooooo
  +ooooooooooooo
  oooooooooooooo
  oooooooooooooo
  xooooooxxxxxxx
  .xxxxxxxxvvvvv
  ..........vvvv
`;

const CHEST = `
  .......oooooooooo.
  ......+oooooooooo.
  ....++ooooooooooo.
  +++++oooooooooooo.
  +++ooooooooooooooo
  oooooooooooooooooo
  oooooooooooooooooo
  oooooooooooooooooo
  oooooooooooooooooo
  oooooooooooooooooo
  xxoooooooooooooox.
  vxxxxoooooooooxxx.
  vvvxxxxxooooxxxx..
  .vvvvvvvvvvvvvv...
  ...vvvvvvvvvv.....
`;

const RUFF = `
  .....xxxx.................
  .xxxxxxxXXXXXXXXXXXXXXXX..
  ..XxxxxxXXXXXXXXXXXXXXXXX.
  ....XXXxxXXXXXXXXvvvvvvvXX
  .....xxxxxxXXXXvvvvvvvvvXX
  ..xxxxxxxxxXXXXvvvvvvvvvXX
  ...XXxxxxXxxxXXwvvvvvvvwXX
  .....XXXXxxxxXXwwwwwwwwwXX
  .......xxxxxXxxXwwwwwwwvX.
  ......xxxxXXxxXXwwwwwwwvX.
  ......XXXX.xxxXXXwwwwwvX..
  ...........xxXXXXwwwwvv...
  ...........XXX..Xwwwv.....
  .................wvv......
  .................v........
`;

const RAISED_TAIL = `
  .ww..............
  .wwwww...........
  .wwwwwww.........
  .wwwwwwwww.......
  wwwwwwwwwwX......
  wwwwwwwXXXXX.....
  wwwwwwwwXXX+.....
  wwwwXXXXXX++o....
  vwwwwXXXX++oX....
  vXvwwXXX+ooXXX...
  XXXXXXXoooXXXX...
  XXXXXoooXXXXoo...
  .XoooooXXXXooo...
  .xoooXXXXoooXX...
  ..xXXXXXoooXXXX..
  ..XXXXooooXXXoo..
  ...XxoooXXXXoooo.
  ....xxxXXXXoooooo
  .....xXXXxooooooo
  .......Xxxxoooooo
  .........xxxxoooo
  ...........xxxxxx
`;

const STREAMING_TAIL = `
  www..................
  .wwwwww..............
  .wwwwwwwwX...........
  .wwwwwwXXXX+.........
  .wwwwwwwXX++o........
  .wwwXXXXX+oXXX.......
  .vwwwXXXooXXXo+......
  ..vXXXXooXXXooXX.....
  ..XXXoooXXXooXXX+....
  ...xoooXXXooXXXoooo..
  ....xXXXXooXXXoooooo.
  .....XXxxxXXXooooooo.
  .......xxXXXxxooooooo
  ..........Xxxxxxxoooo
  ..............xxxxxx.
`;

const STRAP = `
  ss
  ss
  ss
  ss
  SS
`;

export const body: Body = {
  rump: part({ x: 14, y: 29 }, RUMP),
  chest: part({ x: 26, y: 26 }, CHEST),
  ruff: part({ x: 26, y: 23 }, RUFF),
  tails: {
    raised: part({ x: 4, y: 10 }, RAISED_TAIL),
    streaming: part({ x: 2, y: 19 }, STREAMING_TAIL),
  },
  satchelCenter: { x: 23, y: 30 },
  satchelStrap: part({ x: 25, y: 34 }, STRAP),
};
