import { STAGE, STAGE_CLIPS, type Backdrop, type Clip } from '@/features/pet/sprite/sheet-layout';

import { at, compose, draw, plot, type Layer, type Picture } from './picture';

type StageArt = {
  /** From the edge of the stage to the light behind the pet. */
  sky: string[];
  ground: { edge: string; base: string };
  rayCount: number;
  starCount: number;
  confettiCount: number;
};

const STAGES: Record<Backdrop, StageArt> = {
  calm: {
    sky: ['#a9dcea', '#b7e3ec', '#c8ebee', '#dbf3f0'],
    ground: { edge: '#9ad36f', base: '#6fb865' },
    rayCount: 0,
    starCount: 0,
    confettiCount: 0,
  },
  glow: {
    sky: ['#ffc965', '#ffd772', '#ffe595', '#fff2c2'],
    ground: { edge: '#b5dc6c', base: '#85bf60' },
    rayCount: 0,
    starCount: 8,
    confettiCount: 24,
  },
  rays: {
    sky: ['#5cbdec', '#7bcff2', '#a0e0f6', '#c6f0f9', '#eafcfb'],
    ground: { edge: '#9ad36f', base: '#6fb865' },
    rayCount: 10,
    starCount: 14,
    confettiCount: 56,
  },
  stars: {
    sky: ['#35296b', '#463584', '#5d449f', '#7c58b8', '#a172cf'],
    ground: { edge: '#5fa9a8', base: '#3d7389' },
    rayCount: 14,
    starCount: 44,
    confettiCount: 100,
  },
};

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
      at(scenery(art, time), 0, 0),
      ...Array.from({ length: art.starCount }, (_, index) => star(index, time)),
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

function scenery({ sky, ground, rayCount }: StageArt, time: number): Picture {
  // The ground starts a little behind the paws, so that they stand on it and not on its edge.
  const horizon = STAGE.footLine - 3;
  return plot(STAGE.width, STAGE.height, (x, y) => {
    const across = x + 0.5 - LIGHT.x;
    const down = y + 0.5 - LIGHT.y;
    const hilltop = horizon + Math.floor((across / 32) ** 2);
    if (y >= hilltop) return y < hilltop + 6 ? ground.edge : ground.base;

    const halos = HALO_RADII.filter((radius) => Math.hypot(across, down) < radius).length;
    const isInRay =
      rayCount > 0 && Math.sin(Math.atan2(down, across) * rayCount - time * 2 * Math.PI) > 0;
    return sky[halos + (isInRay ? 1 : 0)];
  });
}

function star(index: number, time: number): Layer {
  const [first, second] = scatter(index);
  const picture = draw(cycled(TWINKLE, index * 3 + time * TWINKLE.length), { o: STAR_COLOR });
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
