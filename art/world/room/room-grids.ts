/** Underscores are cut out of the room, so that the belt's layer shows through. */
export const DECK = `
  .oooooooooooooooooooooooooooooooooooooooooooooooooooooooooooooowwwwwwwwwwWo.
  o_____________________________________________________________owWWWWWWWWWWso
  o_____________________________________________________________owWWSWSWSWWWso
  owwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwWWWSWSWSWWWso
  oWWSWWWrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrWrrWrWWWSWWWWWWWWWWWWWWso
  osssssssssssssssssssssssssssssssssssssssssssssssssssssssssssssssssssssssssso
  .oooooooooooooooooooooooooooooooooooooooooooooooooooooooooooooooooooooooooo.
  .NNoSSSoNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNoSSSoNNNN
  ..NoooooNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNNoooooNNN.
`;

export const CONSOLE = `
  ...oooooooooo.
  ..owwwwwwwwwWo
  ..owooooooooso
  ..owooooloooso
  ..owololololso
  ..owloolooloso
  ..owooooooooso
  ..oWWrrWyyWWso
  ..ossssssssSSo
  .oooooooWsooo.
  orrrrrrowso...
  oRRRRRRowso...
  .ooooooowso...
  .......owso...
  .......owso...
  .......owWso..
  ........owso..
  ........owso..
  ........owso..
  ........owso..
  ........owso..
  ........owWso.
  .........owso.
  .........owso.
  .........owso.
  .........owso.
  ...ooooooowso.
  ..owwwwwwwwWo.
`;

export const BELT = `
  sssSSSSSSSSSSSSS
  SsssSSSSSSSSSSSS
`;

export const CURTAIN = `
  qqrqqrqrR
  qqrqqrqrR
  qqrqqrqrR
  qqrqqrqrR
  qqrqqrqrR
  qqrqqrqrR
  qqrqqrqR.
  qqrqqrqR.
  qqrqqrqR.
  qqrqqrrR.
  qqrqrqR..
  qqrqrqR..
  qqrqrrR..
  qrqqrR...
  qrqrrR...
  qrqrR....
  qrrR.....
  yyyY.....
  qrrR.....
  qrqrR....
  qrqrR....
  qrqrR....
  qrqqrR...
  qrqqrR...
  qrqqrR...
  rRrrRR...
`;

export const PLANT = `
  .......lg.......
  ......llgG......
  .lg...lggG...lg.
  llgg..lggG..lggG
  lgggG.lgGG.lggGG
  .lggG..gG..lgGG.
  ..ggGG.gG.ggGG..
  ....GG.G..GG....
  llg..G.G.G..lgg.
  lgggG.GG.G.lggGG
  .ggGGG.GG.GgGGG.
  ....GG.GGG......
  ......GGG.......
  ...qqqqqqrrrR...
  ...rrrrrrrRRR...
  ....RRRRRRRR....
  ....qqrrrrrR....
  ....qrrrrrrR....
  .....rrrrrR.....
  ....NRRRRRRNN...
`;

export const SHELF = `
  ..............yyyyyyY.
  ...gG........y.cyyyY.Y
  bB.gG........y.cyyyY.Y
  bBrgGy........YyyyYYY.
  cCrcCyY.........yYY...
  bBrgG.yY.........Y....
  bBrgG..yY......NNNNN..
  mmmmmmmmmmmmmmmmmmmmmm
  nnnnnnnnnnnnnnnnnnnnnn
  .33N33333333333333N333
  ...N3.............N3..
`;

export const CLOCK = `
  ...nnnnn...
  ..nwwwwwn..
  .nwwwSwwwN.
  nwwwwSwwwwN
  nwwwwSwwwwN
  nwwwwSSSwwN
  nwwwwwwwwWN
  nwwwwwwwwWN
  .NwwwwwWWN3
  ..NWWWWWN3.
  ...NNNNN3..
`;

export const BOWL = `
  ..aawaaaaa..
  .bbbbbbbbbB.
  .bbbbwwbbBB.
  bbbbbbbbbBBB
  .NNNNNNNNNNN
`;

export const BUNTING = `
  nnn..........................nnn
  .qqnnnn..................nnnnbb.
  .qqqqr.nnnnnnnnnnnnnnnnnn.bbbbB.
  ..qqr....yyyyY....llllg....bbB..
  ..qr......yyY......llg......bB..
  ..........yyY......llg..........
  ...........Y........g...........
`;

export const PANELLING = `
  cccccccccccccccc
  CCCCCCCCCCCCCCCC
  6666666666666666
  4555555645555556
  4555555645555556
  4555555645555556
  4555555645555556
  4555555645555556
  4555555645555556
  4555555645555556
  cccccccccccccccc
  CCCCCCCCCCCCCCCC
  NNNNNNNNNNNNNNNN
`;

export const FLOORBOARDS = `
  mmmmmmmmmmnMMMMMMMMMmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmm
  mmmmmmmmmmnmmmmmmmmmmmmmmmmmmmmmmmmmmmmmMMMMMMmmmmmmmmmmmmmmmmmm
  mmmmmmmmmmnmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmm
  mmmmmmmmmmnmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmm
  nnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnn
  mmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmnMMMMMMMMMMMmmmmmmmm
  mmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmnmmmmmmmmmmmmmmmmmmm
  mmmmmmmmmmmmmmmmmmMMMMMMMmmmmmmmmmmmmmmmmmmmnmmmmmmmmmmmmmmmmmmm
  mmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmnmmmmmmmmmmmmmmmmmmm
  nnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnn
`;

export const LAMP = `
  .......NNN.......
  ......llggG......
  ....lllggggGG....
  ..lllggggggggGG..
  .llggggggggggGGG.
  lggggggggggggGGGG
  GGGGGGGGGGGGGGGGG
  ......ywwyY......
  .......yyY.......
`;

export const CEILING = `
  CCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCC
  MMMMMMMMMMMMMMMMMMMMMMMMMMMMMMMM
  mmmmmmmmmmmmmMMMMMnmmmmmmmmmmmmm
  mmmmmmmmmmmmmMmmmmNmmmmmmmmmmmmm
  nnnnnnnnnnnnnMmmmmNnnnnnnnnnnnnn
  3333333333333nNNNNN3333333333333
  ..............333333............
`;
