import { PNG } from 'pngjs';

import type { Picture } from './picture';

const BYTES_PER_PIXEL = 4;
const RGB = 2;
const RGBA = 6;
const COLOR = /^#([0-9a-f]{6}|[0-9a-f]{8})$/i;

export function encodePng(picture: Picture): Buffer {
  const png = new PNG({ width: picture.width, height: picture.height });
  png.data = rgbaOf(picture);
  // The App Store refuses an icon with an alpha channel, even an opaque one.
  const isOpaque = picture.pixels.every((color) => color?.length === '#rrggbb'.length);
  const colorType = isOpaque ? RGB : RGBA;
  // pngjs's default filters and run-length strategy miss the repeats between frames.
  return PNG.sync.write(png, { colorType, filterType: 0, deflateStrategy: 0 });
}

/** Compares pixels, because the compressed bytes differ between versions of zlib. */
export function pngShows(file: Buffer, picture: Picture): boolean {
  const png = PNG.sync.read(file);
  return png.width === picture.width && png.data.equals(rgbaOf(picture));
}

function rgbaOf(picture: Picture): Buffer {
  const rgba = Buffer.alloc(picture.pixels.length * BYTES_PER_PIXEL);
  picture.pixels.forEach((color, index) => {
    if (color === undefined) return;
    if (!COLOR.test(color)) throw new Error(`"${color}" is not a colour. Was the grid painted?`);
    rgba.writeUInt32BE(parseInt(color.slice(1).padEnd(8, 'f'), 16), index * BYTES_PER_PIXEL);
  });
  return rgba;
}
