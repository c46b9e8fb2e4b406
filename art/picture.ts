/** A grid's letter, or once painted a colour as `#rrggbb` or `#rrggbbaa`. Undefined is clear. */
export type Pixel = string | undefined;

export type Picture = { width: number; height: number; pixels: Pixel[] };

export type Palette = Record<string, string>;

/** A picture, and where its top left corner goes. */
export type Layer = { picture: Picture; x: number; y: number };

const CLEAR = '.';

export function plot(
  width: number,
  height: number,
  pixelFor: (x: number, y: number) => Pixel,
): Picture {
  const pixels = Array.from({ length: width * height }, (_, index) =>
    pixelFor(index % width, Math.floor(index / width)),
  );
  return { width, height, pixels };
}

export function pixelAt(picture: Picture, x: number, y: number): Pixel {
  const isInside = x >= 0 && y >= 0 && x < picture.width && y < picture.height;
  return isInside ? picture.pixels[y * picture.width + x] : undefined;
}

export function neighborsOf(picture: Picture, x: number, y: number): Pixel[] {
  return [
    pixelAt(picture, x - 1, y),
    pixelAt(picture, x + 1, y),
    pixelAt(picture, x, y - 1),
    pixelAt(picture, x, y + 1),
  ];
}

/** Reads rows of letters, one letter a pixel, where a dot is clear. Indentation is ignored. */
export function grid(text: string): Picture {
  const rows = text.trim().split(/\s+/);
  const width = rows[0]?.length ?? 0;
  const unevenRow = rows.find((row) => row.length !== width);
  if (unevenRow) {
    throw new Error(`The row ${unevenRow} is ${unevenRow.length} wide, and the first is ${width}.`);
  }
  const pixels = [...rows.join('')].map((letter) => (letter === CLEAR ? undefined : letter));
  return { width, height: rows.length, pixels };
}

export function paint(picture: Picture, palette: Palette): Picture {
  const pixels = picture.pixels.map((letter) => {
    if (letter === undefined) return undefined;
    const color = palette[letter];
    if (!color) throw new Error(`The palette has no colour for "${letter}".`);
    return color;
  });
  return { ...picture, pixels };
}

export function draw(text: string, palette: Palette): Picture {
  return paint(grid(text), palette);
}

export function fill(width: number, height: number, color: Pixel): Picture {
  return plot(width, height, () => color);
}

export function at(picture: Picture, x: number, y: number): Layer {
  return { picture, x, y };
}

/** Later layers replace earlier ones, with no blending. What falls outside is cut off. */
export function compose(width: number, height: number, layers: Layer[]): Picture {
  const result = fill(width, height, undefined);
  for (const { picture, x: left, y: top } of layers) {
    picture.pixels.forEach((pixel, index) => {
      const x = left + (index % picture.width);
      const y = top + Math.floor(index / picture.width);
      const isInside = x >= 0 && y >= 0 && x < width && y < height;
      if (pixel && isInside) result.pixels[y * width + x] = pixel;
    });
  }
  return result;
}

/** Lays pictures out in reading order, in cells as large as the largest. */
export function sheet(pictures: Picture[], columns: number): Picture {
  const width = Math.max(...pictures.map((picture) => picture.width));
  const height = Math.max(...pictures.map((picture) => picture.height));
  const layers = pictures.map((picture, index) =>
    at(picture, (index % columns) * width, Math.floor(index / columns) * height),
  );
  return compose(columns * width, Math.ceil(pictures.length / columns) * height, layers);
}

export function center(picture: Picture, background: Picture): Picture {
  const { width, height } = background;
  const x = Math.floor((width - picture.width) / 2);
  const y = Math.floor((height - picture.height) / 2);
  return compose(width, height, [at(background, 0, 0), at(picture, x, y)]);
}

/** Cuts away the clear margin. */
export function trim(picture: Picture): Picture {
  const drawn = picture.pixels.flatMap((pixel, index) => (pixel ? [index] : []));
  const xs = drawn.map((index) => index % picture.width);
  const ys = drawn.map((index) => Math.floor(index / picture.width));
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return compose(Math.max(...xs) - left + 1, Math.max(...ys) - top + 1, [at(picture, -left, -top)]);
}

export function enlarge(picture: Picture, factor: number): Picture {
  return plot(picture.width * factor, picture.height * factor, (x, y) =>
    pixelAt(picture, Math.floor(x / factor), Math.floor(y / factor)),
  );
}

export function mirror(picture: Picture): Picture {
  return plot(picture.width, picture.height, (x, y) => pixelAt(picture, picture.width - 1 - x, y));
}

/** Draws a line around the shape, which makes the picture one pixel larger on every side. */
export function outline(picture: Picture, color: string): Picture {
  const padded = center(picture, fill(picture.width + 2, picture.height + 2, undefined));
  return plot(padded.width, padded.height, (x, y) => {
    const touchesShape = neighborsOf(padded, x, y).some(Boolean);
    return pixelAt(padded, x, y) ?? (touchesShape ? color : undefined);
  });
}
