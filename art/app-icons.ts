import type { ArtImage } from './art-file';
import { OUTLINE } from './colors';
import { coatPalette } from './pet/coats';
import { FIGURES } from './pet/figures';
import { headFrame, petFrame } from './pet/frame';
import { STANDING } from './pet/motions';
import { center, draw, enlarge, fill, outline, paint, trim, type Picture } from './picture';
import { WEAR_DRAWABLES } from './watch-files';

const BACKGROUND = '#ffd772';
const WHITE = '#ffffff';
const ICON_SIZE = 1024;
const WEAR_ICON_SIZE = 432;

/** The letters that are cut out of a one-colour icon: eyes, nose, mouth and the ears' insides. */
const FEATURES = ['#', 'i', 'p', 'r'];

const PAW = `
  ................
  ....oo....oo....
  ...oooo..oooo...
  ...oooo..oooo...
  ...oooo..oooo...
  ....oo....oo....
  .oo..........oo.
  oooo..oooo..oooo
  oooo.oooooo.oooo
  .oo..oooooo..oo.
  ....oooooooo....
  ...oooooooooo...
  ...oooooooooo...
  ...oooooooooo...
  ....ooo..ooo....
  ................
`;

export function appIcons(): ArtImage[] {
  const palette = coatPalette('ember');
  const head = trim(headFrame(FIGURES[1], STANDING));
  const face = outline(paint(head, palette), OUTLINE);
  const stencil = stencilOf(head);
  const cub = trim(paint(petFrame(FIGURES[1], STANDING), palette));
  const icon = center(enlarge(face, 24), fill(ICON_SIZE, ICON_SIZE, BACKGROUND));
  // Android may mask all but the middle 61% of an adaptive icon, hence the smaller face there.
  return [
    { path: 'assets/app/icon.png', picture: icon },
    { path: 'assets/app/adaptive-icon.png', picture: onClear(face, 15, ICON_SIZE) },
    { path: 'assets/app/monochrome-icon.png', picture: onClear(stencil, 15, ICON_SIZE) },
    { path: 'assets/app/splash-icon.png', picture: onClear(cub, 12, ICON_SIZE) },
    wearDrawable('ic_launcher_foreground', onClear(face, 6, WEAR_ICON_SIZE)),
    wearDrawable('ic_launcher_monochrome', onClear(stencil, 6, WEAR_ICON_SIZE)),
    wearDrawable('ic_paw', enlarge(draw(PAW, { o: WHITE }), 6)),
  ];
}

function stencilOf(head: Picture): Picture {
  const pixels = head.pixels.map((letter) =>
    letter === undefined || FEATURES.includes(letter) ? undefined : WHITE,
  );
  return { ...head, pixels };
}

function onClear(picture: Picture, enlargement: number, size: number): Picture {
  return center(enlarge(picture, enlargement), fill(size, size, undefined));
}

function wearDrawable(name: string, picture: Picture): ArtImage {
  return { path: `${WEAR_DRAWABLES}/${name}.png`, picture };
}
