// Emblems for a pet's growth, and for a second pet.

export const SPROUT = `
  ..........lllg
  ........lllggg
  lllg...llgglgG
  llggg..lgglggG
  lglggg.gglggG.
  .gglgG.glGGG..
  ..GGGlgg......
  ......gG......
  ......gG......
  ....nngGnN....
  ..CnnnnnnnNN..
  .nnnNnnNnNNNN.
`;

export const CROWN = `
  .......cy.......
  .......yY.......
  cy.....yy.....cy
  yY....cyyY....yY
  yyy...cyyY...yyY
  ycyy.cyyyyY.yyYY
  ycyyyyyyyyyyyyYY
  .cyyyyyrryyyyyY.
  .yybbyrprRyggYY.
  .yyBByyRRyyGGYY.
  .YYYYYYYYYYYYYY.
  .wwowwwowwwowWW.
  ................
`;

export const TWO_HEARTS = `
  .rrr...rrr......
  rwprr.rrrrR.....
  rprrrrrrrrR.....
  rrrrrrrrrrR.....
  rrrrrrrroooo....
  .rrrrrropppo.ppp
  ..rrrropwwpppppP
  ...rrRopwppppppP
  ....rRoppppppppP
  .....R.opppppPP.
  .........pppPP..
  ..........pPP...
  ...........P....
`;
