import type { BeltCode } from '@kilopaw/rules';

import { OUTLINE } from '../colors';
import { draw, outline, type Palette, type Picture } from '../picture';

const BELT = `
  ............aaaab.............
  .aaaaaaaaaaoabbbboaaaaaaaaaaa.
  abbbbbbbbbcoabbboabocbbbbbbbbc
  abcbcbcbcbcoabboabbocbcbcbcbbc
  abbbbbbbbbcoaboabbcocbbbbbbbbc
  bbbbbbbbbbcobcobbbcocbbbbbbbbc
  .ccccccccoooooobbccoooccccccc.
  .........occcoocccoccco.......
  ........aabbcc.oooabbbb.......
  .......aabbbc.....abbbbc......
  .......abbbbc......abbbc......
  ......aabbbc.......abbbbc.....
  ......abbbbc........abbbc.....
  .....aabbbc.........atttu.....
  .....abbbbc..........tttuc....
  .....abbbc...........abbbc....
  ....aabbbc...........abbcc....
  ....abbbbc...........bcc......
  ......ccc.....................
`;

const TAPE = { t: '#ffe27a', u: '#e0a23a' };

const CLOTH: Record<BeltCode, Palette> = {
  white: { a: '#ffffff', b: '#f0ecef', c: '#c3bacd' },
  yellow: { a: '#fff3a1', b: '#ffd640', c: '#dd9d2a', t: '#ffffff', u: '#d9d2df' },
  orange: { a: '#ffc073', b: '#fb8b35', c: '#c9562d', t: '#ffffff', u: '#d9d2df' },
  green: { a: '#96e072', b: '#45b358', c: '#2a7c52' },
  blue: { a: '#86c5ff', b: '#4085e8', c: '#3355b0' },
  purple: { a: '#c99cf5', b: '#9460d8', c: '#643da1' },
  brown: { a: '#bf8a5c', b: '#8f5a3c', c: '#623832' },
  red: { a: '#ff8a76', b: '#e63e48', c: '#a32546' },
  black: { a: '#7b7890', b: '#474559', c: '#2c2a3a' },
};

export function drawBelt(code: BeltCode): Picture {
  return outline(draw(BELT, { o: OUTLINE, ...TAPE, ...CLOTH[code] }), OUTLINE);
}
