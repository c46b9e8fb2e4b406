// Emblems for days, months and years.

export const CLOVER = `
  ....ll...gg....
  ...llll.gggg...
  ...llggggggG...
  ....lggggGG....
  .ll..gglgG..gg.
  llll..glG..lggg
  llggg..g..lgggG
  .lgglllgllgggG.
  lgggggGgGgggggG
  ggggGG.g.GgggGG
  .GGG...gG..GGG.
  .......gG......
  ........gG.....
  .........GG....
`;

export const RAINBOW = `
  ......rrrrrr......
  ....rrffffffrr....
  ...rffyyyyyyffr...
  ..rfyyggggggyyfr..
  .rfyggbbbbbbggyfr.
  .rfygbbvvvvbbgyfr.
  .rfygbv....vbgyfr.
  .rwwgbv....vbwwfr.
  .wwwwww....wwwwww.
  wwwwwwww..wwwwwwwW
  wwwwwwwW..wwwwwwWW
  .WWWWWW....WWWWWW.
`;

export const TENT = `
  ........Nrrr......
  ........NrR.......
  ........N.........
  ........yf........
  .......yyfF.......
  ......yyffFF......
  .....yyfffFFF.....
  ....yyffooFFFF....
  ...yyffcooCFFFF...
  ..yyffcooooCFFFF..
  .yyfffcooooCFFFFF.
  yyfffcooooooCFFFFF
  lgglggggggggggGgGG
`;

export const CALENDAR = `
  ...W.......W...
  rrrsrrrrrrrsrrR
  rrrorrrrrrrorrR
  RRRRRRRRRRRRRRR
  wwwwwwwwwwwwwwW
  wwggwggwWWwggwW
  wwGGwGGwWWwGGwW
  wwwwwwwwwwwwwwW
  wwggwWWwggwggwW
  wwGGwWWwGGwGGwW
  wwwwwwwwwwwwwwW
  wwWWwggwggwwsss
  wwWWwGGwGGwwsW.
  WWWWWWWWWWWWs..
`;

export const FOUR_SEASON_TREE = `
  .....pppllg.....
  ...ppwpplllgg...
  ..pwpppplglggg..
  .pppppPplgggrgG.
  .ppPpppPggrgggG.
  pppppPPPggggGGGG
  wwwwwwwayyyyfffF
  wwwawwwayffffrfF
  .wwwwaaafffrffF.
  .aawaaabffffFFF.
  ...aabbnNFFFF...
  .......nN.......
  .......nN.......
  ......nnNN......
`;

export const HOUSE = `
  .......rr.......
  ......rrrR..nN..
  .....rrrrRR.nN..
  ....rrrccRRRNN..
  ...rrrccccRRRN..
  ..rrrccccccRRR..
  .rrrccccccccRRR.
  rrrccccccccccRRR
  ..ccnnnNccyycC..
  ..ccnnnNccYYcC..
  ..ccnnyNcccccC..
  ..ccnnnNcclggC..
  ..CCnnnNCggGGG..
`;
