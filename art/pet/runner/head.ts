import { EAR_POSES, FACES, part, poses, type Head } from '../figure';

const SKULL = `
  ...........www............
  ............wwww..........
  .............wwww.........
  .............vwwww........
  ...........wwwwwww........
  ............vvwwwww.......
  .........++++vwwwwwoo.....
  .......+++++++vwwwooooo...
  ......++++ooooovwoooooo...
  .....+++oooooooowooooooo..
  .....+ooooowwooooooowwoo..
  .....ooooooooooooooooooooo
  ....oooooooooooooooooooooo
  .ooooooooooooooooooooooooo
  ..xooooooooooooowwwooooooo
  ...xxooowwwwwwwwwwwwwwwwww
  ....xxowwwwwwwwwwwwwwwwww.
  ...xxxxwwwwwwwwwwwwwwwwwv.
  .....xxvwwwwwwwwwwwwwwvv..
  .......vvvwwwwwwwwwwwvv...
  ..........vvvwwwwwwvv.....
  .............vvvvvv.......
`;

const EARS = `
  ....X......................X  ...........................X
  ....XX....................XX  ..XX......................XX
  ....XXXX................XXXX  ..XXXX..................XXXX
  ....XXXXX..............XXXXX  ..XXXXXX...............XXXXX
  ....XXXXXX.............XXXXX  ...XXXXXXo.............XXXXX
  ....+wwXXoo...........ooXwwx  ...+wwXXooo...........ooXwwx
  ....+wwwoooo..........oowwwx  ...+wwwwoooo..........oowwwx
  ....+wppwooo..........owppwx  ....+wppwooo..........owppwx
  ....+wpppwooo.........wpppx.  ....+wpppwooo.........wpppx.
  .....opppwoo..........oppwx.  .....opppwoo..........oppwx.
  .....owppoo............oox..  .....owppoo............oox..
  ......oooo..............o...  ......oooo..............o...
  .......oo...................  .......oo...................

  .........................X..
  ........................XX..
  XX......................XXX.
  XXXXX..................XXXX.
  .XXXXXXX...............XXXXX
  .XXXXXXXoo............ooXwwx
  ..+wwwwooooo..........oowwwx
  ...+wppwwooo..........owppwx
  ...owppppwooo.........wpppx.
  ....owpppwoo..........oppwx.
  .....owppoo............oox..
  ......oooo..............o...
  .......oo...................
`;

const EXPRESSIONS = `
  ####.......####  ...............  ####.......####  ..##.......##..
  .#*##.....#*##.  .#..#.....#..#.  .#*##.....#*##.  .#..#.....#..#.
  .####.....####.  ..##.......##..  .####.....####.  .#..#.....#..#.
  .#ii#.....#ii#.  ...............  .#ii#.....#ii#.  ...............
  ..##..###..##..  ......###......  ..##..###..##..  ......###......
  .......#.......  .......#.......  .......#.......  ...............
  .....#...#.....  .....#...#.....  .....#...#.....  ....#######....
  ......###......  ......###......  ......###......  .....#rrr#.....
  ...............  ...............  ......rr.......  ......###......
`;

export const head: Head = {
  skull: part({ x: 27, y: 7 }, SKULL),
  ears: poses(EAR_POSES, { x: 24, y: 5 }, EARS),
  faces: poses(FACES, { x: 36, y: 19 }, EXPRESSIONS),
  flowerCenter: { x: 30, y: 15 },
};
