import { OUTLINE } from '../colors';
import { draw, outline, type Picture } from '../picture';

const GEM = `
  ..aaabbb..
  .awwabbcb.
  aawaabbccb
  wwwwaaabbc
  bbcbbbcddd
  .bcbbbcdd.
  ..bcbcdd..
  ...bbcd...
  ....cd....
`;

const COLORS = { w: '#ffffff', a: '#aef6ee', b: '#4fd8dc', c: '#2aa5cb', d: '#2c6db0' };

export function drawGem(): Picture {
  return outline(draw(GEM, COLORS), OUTLINE);
}
