// Emblems for how long a run takes, when it starts and what records it.

export const STOPWATCH = `
  .....rrrR.....
  ......sS...rR.
  ....WWWWWs.sR.
  ..WWwwwrrrss..
  .WwwwwwoppprS.
  .WwwwwwoppprS.
  WwwwwwwopppprS
  WwwwwwwopppprS
  WswwwwwoooowsS
  WwwwwwwwwwwwWS
  swwwwwwwwwwwWS
  .swwwwwwwwwWS.
  .swwwwwswwWWS.
  ..SSWWWWWWSS..
  ....SSSSSS....
`;

export const HOURGLASS = `
  CCnnnnnnnnnN
  nNNNNNNNNNNN
  .waaaaaaaab.
  .waaaaaaaab.
  .wyyyyyyyYb.
  ..wyyyyyYb..
  ...ayyyYb...
  ....ayYb....
  ....ayab....
  ...wayaab...
  ..waayaaab..
  .waayyyYaab.
  .wyyyyyyYYb.
  CCnnnnnnnnnN
  nNNNNNNNNNNN
`;

export const BIRD = `
  ........abbb....
  .......abbbbb...
  ......abbbwobb..
  ......abbboobyyy
  b.....bbbbbbbYY.
  bb...abbbbfff...
  Bbbaabbbbffff...
  .BbbBaabbffff...
  .BbbBbbbBfffF...
  ..BbbBBBcccfF...
  ...BBbbccccC....
  .....BCCCCC.....
  ......Y..Y......
  ......YY.YY.....
`;

export const OWL = `
  nn..........nN
  nnnnnnnnnnnnNN
  .nccccnnccccN.
  nccyyccccyyccN
  ncyooyccyooycN
  ncyooyccyooycN
  nccyycffcyyccN
  nnccccfFccccNN
  NnnnnnnFnnnnNN
  NNnCCnCCnCCnNN
  NNnCnCCnCCnnNN
  .NNCCCnCCnCNN.
  ..NnCCCCCCnN..
  ...NnnnnnnN...
  ...yy....yy...
`;

export const TREADMILL = `
  ............wwwW.
  ...........wllgW.
  .....rrrrrrwWWWW.
  .....RRRRRRRWs...
  ............Ws...
  ............Ws...
  .............Ws..
  .............Ws..
  .............Ws..
  .SsSSsSSsSSswwwW.
  wwwwwwwwwwwwwwwwW
  WoWWWWWWWWWWWWWoW
  .ss...........ss.
`;

export const WATCH = `
  ...ffffff....
  ...fffffF....
  ...FFFFFF....
  .wwWWWWWWWs..
  wWooooooooss.
  WoorrooRrooS.
  WorprrrrrRoSw
  WorrrrrrrRoSs
  WoorrrrrRooS.
  WooorrrRoooS.
  WoooorRooooS.
  ssooooooooSS.
  .sSSSSSSSSS..
  ...FFFFFF....
  ...fffffF....
  ...fffffF....
`;
