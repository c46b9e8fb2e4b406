// Emblems for what adds up over many runs.

export const TEN_RUNS = `
  ....yy....
  ..yyyyyy..
  yyyY..Yyyy
  YY......YY
  ..........
  .ww..wwww.
  www.wwwwww
  .ww.ww..ww
  .ww.ww..ww
  .ww.ww..ww
  .WW.WW..WW
  .WW.WWWWWW
  .WW..WWWW.
`;

export const FIFTY_RUNS = `
  .....yyy.....
  ...yyyYyyy...
  ..yYY...YYy..
  .....yyy.....
  ...yyyYyyy...
  ..yYY...YYy..
  .............
  wwwwww..wwww.
  wwwwww.wwwwww
  ww.....ww..ww
  wwwww..ww..ww
  wwwwww.ww..ww
  ....WW.WW..WW
  WWWWWW.WWWWWW
  WWWWW...WWWW.
  .............
`;

export const HUNDRED_RUNS = `
  .......y.......
  ......ycy......
  ....yyyyyyY....
  .....yyyyY.....
  .....yY.YY.....
  ...............
  .ww..www...www.
  www.wwwww.wwwww
  .ww.ww.ww.ww.ww
  .ww.ww.ww.ww.ww
  .ww.ww.ww.ww.ww
  .WW.WW.WW.WW.WW
  .WW.WWWWW.WWWWW
  .WW..WWW...WWW.
  ...............
  ...............
`;

export const TWO_FIFTY_RUNS = `
  ........y........
  .......ycy.......
  ..y..yyyyyyY..y..
  .yyY..yyyyY..yyY.
  ..Y...yY.YY...Y..
  .................
  wwww..wwwww..www.
  wwwww.wwwww.wwwww
  ...ww.ww....ww.ww
  .wwww.wwww..ww.ww
  wwww..wwwww.ww.ww
  WW.......WW.WW.WW
  WWWWW.WWWWW.WWWWW
  WWWWW.WWWW...WWW.
  .................
  .................
`;

export const SIGNPOST = `
  ......nN......
  .cccccccccCC..
  .cCNNCNNNCCCC.
  .CCCCCCCCCCCCn
  .nnnnnnnnnnnn.
  ......oo......
  ..cccccccccc..
  .cCCNNNCNNCC..
  nCCCCCCCCCCC..
  .nnnnnnnnnnn..
  ......oo......
  ......nN......
  ....l.nN.g....
  ...lggggggG...
`;

export const COMPASS = `
  .....yyyyyy.....
  ...yyccccccyY...
  ..ycccccScccCY..
  .yccccccccccrCY.
  .ycccccccrrrcCY.
  ycccccccrrrRccCY
  yccccccrrrRRccCY
  ycScccboorRcccCY
  ycccccbooRccScCY
  yccccbbbBcccccCY
  yccccbBBccccccCY
  .yccbBcccccccCY.
  .YCccccSccccCCY.
  ..YCCccccccCCY..
  ...YYCCCCCCYY...
  .....YYYYYY.....
`;

export const GLOBE = `
  .....awwwbb.....
  ...llaabbbbgg...
  ..llllgbbbgggg..
  .lllggggbbggggG.
  .alggggbbbbgggG.
  aabgggbbbbbbbgGB
  abbbgbbbbbgggbBB
  abbbbggbbgggggGB
  bbbbggggbgggggGB
  bbbbgggggbbggGBB
  bbbbbggggbbggGBB
  .bbbbgggbbbgGBB.
  .bbbbbgGbbBBBBB.
  ..BbbbGbBBBBBB..
  ...BBBBBBBBBB...
  .....BWWWWB.....
`;
