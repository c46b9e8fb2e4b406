// Emblems for the length of one run.

export const SHOE = `
  .rr....ww.........
  rRRr..rrw.........
  rrRRRRrrww........
  rrrRRrrwrrw.......
  rrrrrrrrrwrww.....
  rrrrwrrwrrwrrrr...
  rrrwrrwrrrrrrrrrr.
  RrwrrwrrrrrrrrrrrR
  RRRRRRRRRRRRRRRRRR
  wwwwwwwwwwwwwwwwww
  WWWWW..WWWWWWWWWW.
`;

export const FIVE_K = `
  wwwwwww.yy...yy
  wwwwwww.yy..yyy
  ww......yy.yyy.
  wwwwww..yyyyy..
  wwwwwww.yyyy...
  .....ww.yyyy...
  .....ww.yyyyy..
  WW...WW.YY.YYY.
  WWWWWWW.YY..YYY
  .WWWWW..YY...YY
`;

export const TEN_K = `
  .ww..wwww..yy..yy
  www.wwwwww.yy..yy
  www.ww..ww.yy.yyy
  .ww.ww..ww.yyyyy.
  .ww.ww..ww.yyyy..
  .ww.ww..ww.yyyy..
  .ww.ww..ww.yyyyy.
  .WW.WW..WW.YY.YYY
  .WW.WWWWWW.YY..YY
  .WW..WWWW..YY..YY
`;

export const FIFTEEN_K = `
  .ww.wwwwww.yy..yy
  www.wwwwww.yy..yy
  www.ww.....yy.yyy
  .ww.wwwww..yyyyy.
  .ww.wwwwww.yyyy..
  .ww.....ww.yyyy..
  .ww.....ww.yyyyy.
  .WW.WW..WW.YY.YYY
  .WW.WWWWWW.YY..YY
  .WW..WWWW..YY..YY
`;

export const HALF = `
  .ww.......yy..
  www.......yy..
  .ww......yy...
  .ww.....yy....
  .ww.....yy....
  .WW....yy.....
  WWWW..yy......
  ......yy.wwww.
  .....yy.ww..ww
  ....YY......ww
  ....YY....www.
  ...YY....ww...
  ..YY....WWWWWW
  ..YY....WWWWWW
`;

export const THIRTY_K = `
  wwww...www..yy..yy
  wwwww.wwwww.yy..yy
  ...ww.ww.ww.yy.yyy
  ...ww.ww.ww.yyyyy.
  .www..ww.ww.yyyy..
  .wwww.ww.ww.yyyy..
  ...ww.ww.ww.yyyyy.
  ...WW.WW.WW.YY.YYY
  WWWWW.WWWWW.YY..YY
  WWWW...WWW..YY..YY
`;

export const TROPHY = `
  ...ccyyyyyyyY...
  yyyYYYYYYYYYYyyY
  y..ycyyyyyyYY..Y
  y..ycyyrryyYY..Y
  y..ycyrrrRyYY..Y
  .y.ycyyRRyyYY.Y.
  ..YYyyyyyyyYYY..
  ....yyyyyyYY....
  .....yyyYYY.....
  .......YY.......
  .......yY.......
  .....cyyyYY.....
  ....nnnnnnnN....
  ....nNccCCNN....
  ....NNNNNNNN....
`;

export const FLAME = `
  ......r.......
  ......rr......
  .....rrrr.....
  .....rrrr..r..
  ....rrfrrr.rr.
  .r..rrffrrrrr.
  .rrrrfffrrrrrR
  rrrrrffffrfrrR
  rrfrffyffffrrR
  rrffffyyffffrR
  rrfffyyyyfffrR
  rrffyyycyyffrR
  .rffyyccyyffR.
  .RrffyccyffRR.
  ..RRffyyffRR..
  ....RRRRRR....
`;
