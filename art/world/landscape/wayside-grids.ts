export const FENCE = `
  .ww........ww........ww.
  .wW........wW........wW.
  wwWwwwwwwwwwWwwwwwwwwwWw
  WwWxWWWWWWWwWxWWWWWWWwWx
  .wW........wW........wW.
  wwWwwwwwwwwwWwwwwwwwwwWw
  WwWxWWWWWWWwWxWWWWWWWwWx
  .wW........wW........wW.
  hWxh......hWxh......hWxh
`;

export const LANTERN = `
  ...x...
  ..xxx..
  .xxxxx.
  xxxxxxx
  .xlllx.
  .xlllx.
  .xlllx.
  ..xxx..
  ...W...
  ...W...
  ...W...
  ...W...
  ...W...
  ...W...
  ...W...
  ...W...
  ...W...
  ..WWx..
  .hWWxh.
`;

export const BENCH = `
  .wwwwwwwwwwwwww.
  .WWWWWWWWWWWWWW.
  ..x..........x..
  .wwwwwwwwwwwwww.
  ..x..........x..
  wwwwwwwwwwwwwwww
  WWWWWWWWWWWWWWWW
  .Wx..........Wx.
  hWxhhhhhhhhhhWxh
`;

export const MILESTONE = `
  ..rrr..
  .rrrrr.
  .ssssS.
  .sSSsS.
  .ssssS.
  .ssssS.
  hhsShSh
`;

export const ROCK = `
  ...ssss....
  ..sssssSS..
  .ssssSSSS..
  .sSSSSSSssS
  hhSSShhSSSh
`;

export const MUSHROOM = `
  .rrr.
  rprrr
  ..p..
  .hph.
`;

export const REEDS = `
  ..W...
  ..W..W
  W.h..W
  W.h..h
  h.h.h.
  .hh.h.
  .hhhh.
`;

export const DAISY = `
  .p.
  pyp
  .p.
  .H.
`;

export const CAMPION = `
  q.q
  qqq
  .H.
  HH.
`;

export const BUTTERCUPS = `
  ...y..
  y..h.y
  h....h
`;

export const TUFT = `
  ..h..
  h.h.h
  .hhh.
`;

export const TALL_GRASS = `
  ...H....
  H..H..H.
  .H.HH.H.
  .HHHHH.H
  ..HHHHH.
`;

export const PEBBLES = `
  .tt.......
  tUUU....U.
`;

export const PATH = `
  ......g..............g..........................g.........g.....
  g.g..ggg....g...g...ggg...g.....g..g.....g.....ggg...g...ggg..g.
  gggggggggggggggggggggggggggggggggggggggggggggggggggggggggggggggg
  ghhgggghhhggghhggggghhhhgggghhgggghhhggggghhgggghhhhggghhggghhhg
  hUUhhhhUUUhhhUUhhghhUUUUhhhhUUhhhhUUUhhghhUUhhhhUUUUhhhUUhhhUUUh
  UuuUUUUuuuUUUuuUUhUUuuuuUUUUuuUUUUuuuUUhUUuuUUUUuuuuUUUuuUUUuuuU
  uuuuuuuuuuuuuuuuuUuuuuuuuuuuuuuuuuuuuuuUuuuuuuuuuuuuuuuuuuuuuuuu
  uuuuuuuttttttuuuuuuuuuuuuuuuuuuttttuuuuuuuuuuuuuuutttttttuuuuuuu
  uuutttttttttttttttuuuuuuuuutttttttttttttuuuuuuttttttttttttttuuuu
  ttttttttttttttttttttttutttttttttttttttttttttttttttttuuuttttttttt
  ttttttttuuuttttttttttttttttttttttttuuttttttttttttttttttttttttttt
  uuttttttttttttuuuuttttttttttuuuttttttttttttuuuuutttttttttuuuuuuu
  uuuuuuuuuuuuuuuuuuuuutttuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuuu
  uuuuGuuuuuuuuuuGuuuuuuuuuuuuuGuuuuuuuuuuuuuuGuuuuuuuuuuuGuuuuuuu
  uGuuGGuuuuGuuuGGuGuuuuuGuuuGuGGuuuuuGuuuuGuGGuuuuuGuuuuuGGuGuuuu
  GGGGgGGGuGGGGGGgGGGGuGGGGGGGGGgGGGuGGGGGGGGGgGGGuGGGGGGGgGGGGGuG
  ggGggggGGGgggGggggggGGgggGgggggggGGGgggGgggggggGGGgggGggggggGGGg
`;
