import { STAGE, STAGE_CLIPS, type Backdrop, type Clip } from '@/features/pet/sprite/sheet-layout';

import { at, compose, draw, fill, plot, type Layer, type Picture } from './picture';

type Greens = { '+': string; o: string; x: string; X: string };

type StageArt = {
  /** From the edge of the stage to the light behind the pet. */
  sky: string[];
  greens: Greens;
  rayCount: number;
  starCount: number;
  confettiCount: number;
};

const BY_DAY: Greens = { '+': '#c3e88a', o: '#9ad36f', x: '#6fb865', X: '#4f9a62' };
const BY_NIGHT: Greens = { '+': '#86c9bd', o: '#5fa9a8', x: '#468697', X: '#366682' };

const STAGES: Record<Backdrop, StageArt> = {
  calm: {
    sky: ['#a9dcea', '#b7e3ec', '#c8ebee', '#dbf3f0'],
    greens: BY_DAY,
    rayCount: 0,
    starCount: 0,
    confettiCount: 0,
  },
  glow: {
    sky: ['#ffc965', '#ffd772', '#ffe595', '#fff2c2'],
    greens: BY_DAY,
    rayCount: 0,
    starCount: 8,
    confettiCount: 24,
  },
  rays: {
    sky: ['#5cbdec', '#7bcff2', '#a0e0f6', '#c6f0f9', '#eafcfb'],
    greens: BY_DAY,
    rayCount: 10,
    starCount: 14,
    confettiCount: 56,
  },
  stars: {
    sky: ['#35296b', '#463584', '#5d449f', '#7c58b8', '#a172cf'],
    greens: BY_NIGHT,
    rayCount: 14,
    starCount: 44,
    confettiCount: 100,
  },
};

const BUSH = `
  ........oooo..........
  ......ooooooxx........
  .....oooxoxxxxx.......
  .....ooxxxxxxxx.oox...
  ..oooXxxxxxoxxXooxxx..
  .oooxxXxxxxxxXXoxxxxx.
  .oxxxxxxxxxxXXxxxxxxX.
  xxxxxxxxxXxXXxxxxxXXXX
  xxXxxxXXXXXXXXxxXXXXXX
`;

const TUFT = `
  ..x..
  x.x.x
  .xxx.
`;

const SHADOW = `
  ......xxxxxxxxxxxxxxxxxxxxxxxx......
  .xxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxx.
  xxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxx
  ....xxxxxxxxxxxxxxxxxxxxxxxxxxxx....
`;

const BUSH_XS = [4, 30, 47, 122, 150, 166];
const TUFT_XS = [10, 27, 43, 57, 68, 86, 115, 123, 135, 152, 170, 183];

// The ground starts behind the paws, so that they stand on it and not on its edge.
const HORIZON = STAGE.footLine - 6;
const LIGHT = { x: STAGE.width / 2, y: STAGE.footLine - 19 };
const HALO_RADII = [25, 38, 56];
const STAR_COLOR = '#fffbe0';
const CONFETTI_COLORS = ['#ff6f7d', '#ffe866', '#ffffff', '#56d6a0', '#5a9cf5'];
const CONFETTI_SHAPES = ['oo oo', 'o. .o', 'oo ..', '.o o.'];
const TWINKLE = [
  '.',
  'o',
  '.o. ooo .o.',
  '..o.. ..o.. ooooo ..o.. ..o..',
  '.o. ooo .o.',
  'o',
  'o',
  '.',
];

export function stageFrames(backdrop: Backdrop): Picture[] {
  const art = STAGES[backdrop];
  return [
    ...framesOf(STAGE_CLIPS.backdrop, (time) => [
      at(skyOf(art, time), 0, 0),
      ...Array.from({ length: art.starCount }, (_, index) => star(index, time)),
      ...meadow(art.greens),
    ]),
    ...framesOf(STAGE_CLIPS.confetti, (time) =>
      Array.from({ length: art.confettiCount }, (_, index) => confetto(index, time)),
    ),
  ];
}

/** `time` runs from 0 to 1 over the clip. */
function framesOf({ frameCount }: Clip, layersAt: (time: number) => Layer[]): Picture[] {
  return Array.from({ length: frameCount }, (_, frame) =>
    compose(STAGE.width, STAGE.height, layersAt(frame / frameCount)),
  );
}

function meadow(greens: Greens): Layer[] {
  const bush = draw(BUSH, greens);
  const shadow = draw(SHADOW, greens);
  return [
    ...BUSH_XS.map((x, index) => at(bush, x, HORIZON - bush.height + (index % 2) * 2)),
    at(fill(STAGE.width, STAGE.height - HORIZON, greens.o), 0, HORIZON),
    at(fill(STAGE.width, 1, greens['+']), 0, HORIZON),
    ...TUFT_XS.map((x, index) => at(draw(TUFT, greens), x, HORIZON + 3 + ((index * 7) % 9))),
    at(shadow, (STAGE.width - shadow.width) / 2, STAGE.footLine - 3),
  ];
}

function skyOf({ sky, rayCount }: StageArt, time: number): Picture {
  return plot(STAGE.width, HORIZON, (x, y) => {
    const across = x + 0.5 - LIGHT.x;
    const down = y + 0.5 - LIGHT.y;
    const halos = HALO_RADII.filter((radius) => Math.hypot(across, down) < radius).length;
    const isInRay =
      rayCount > 0 && Math.sin(Math.atan2(down, across) * rayCount - time * 2 * Math.PI) > 0;
    return sky[halos + (isInRay ? 1 : 0)];
  });
}

function star(index: number, time: number): Layer {
  const [first, second] = scatter(index);
  const picture = draw(cycled(TWINKLE, (index % 7) * 3 + time * TWINKLE.length), { o: STAR_COLOR });
  const reach = Math.floor(picture.width / 2);
  const x = Math.round(first * STAGE.width);
  const y = Math.round(second * (STAGE.footLine - 12)) + 3;
  return at(picture, x - reach, y - reach);
}

/** Thrown from behind the pet, slowed by the air, and out of sight by the clip's last frame. */
function confetto(index: number, time: number): Layer {
  const [first, second] = scatter(index);
  const angle = first * Math.PI;
  const flown = (20 + second * 50) * (1 - (1 - time) ** 4);
  const fallen = 115 * time ** 3;
  const shape = cycled(CONFETTI_SHAPES, index + time * 12);
  return at(
    draw(shape, { o: cycled(CONFETTI_COLORS, index) }),
    Math.round(LIGHT.x + Math.cos(angle) * flown),
    Math.round(LIGHT.y - Math.sin(angle) * flown + fallen),
  );
}

/** Two numbers from 0 to 1 that look random but never clump: the R2 sequence. */
function scatter(index: number): [number, number] {
  return [(0.3 + index * 0.7548776662) % 1, (0.3 + index * 0.569840291) % 1];
}

function cycled(choices: string[], position: number): string {
  return choices[Math.floor(position) % choices.length] ?? '';
}
