import type { Motion } from '@/features/pet/sprite/sheet-layout';

import { STRIDE, type EarPose, type Face, type LegPose, type TailPose } from './figure';

/** One frame's choice of drawings. Heights are in pixels above where the part is at rest. */
export type Pose = {
  hipHeight: number;
  chestHeight: number;
  headHeight: number;
  /** How far the hips are drawn in towards the chest. */
  gather: number;
  fore: LegPose;
  hind: LegPose;
  /** The far legs come a frame after the near ones, as in a gallop. */
  isStaggered: boolean;
  face: Face;
  ears: EarPose;
  tail: TailPose;
  tailBend: number;
};

export const STANDING: Pose = {
  hipHeight: 0,
  chestHeight: 0,
  headHeight: 0,
  gather: 0,
  fore: 'stand',
  hind: 'stand',
  isStaggered: false,
  face: 'calm',
  ears: 'up',
  tail: 'raised',
  tailBend: 0,
};

const RUNNING: Pose = {
  ...STANDING,
  isStaggered: true,
  face: 'eager',
  ears: 'back',
  tail: 'streaming',
};

const CHEERING: Pose = { ...STANDING, face: 'joy' };

const IDLE: Partial<Pose>[] = [
  {},
  { tailBend: 1 },
  { tailBend: 1 },
  heights(0, -1, 0),
  { ...heights(0, -1, -1), tailBend: -1 },
  { ...heights(0, -1, -1), tailBend: -2 },
  { ...heights(0, -1, -1), tailBend: -2 },
  { ...heights(0, 0, -1), tailBend: -1 },
  {},
  { tailBend: 1, ears: 'tilted' },
  { tailBend: 1 },
  heights(0, -1, 0),
  { ...heights(0, -1, -1), tailBend: -1 },
  { ...heights(0, -1, -1), tailBend: -2, face: 'blink' },
  { ...heights(0, -1, -1), tailBend: -2 },
  { ...heights(0, 0, -1), tailBend: -1 },
];

// A gallop leaves the ground twice: stretched out in the first frame, and gathered in the fifth.
const RUN: Partial<Pose>[] = [
  { ...heights(3, 3, 2), fore: 'reach', hind: 'trail', gather: -1, tailBend: -2 },
  { ...heights(1, 0, 1), fore: 'land', hind: 'fold', tailBend: 0, ears: 'tilted' },
  { ...heights(0, -1, -1), fore: 'bear', hind: 'tuck', tailBend: 2, ears: 'up' },
  { ...heights(1, 0, -1), fore: 'push', hind: 'swing', gather: 1, tailBend: 3, ears: 'tilted' },
  { ...heights(2, 2, 0), fore: 'trail', hind: 'reach', tailBend: 3, ears: 'tilted' },
  { ...heights(0, 1, 0), fore: 'fold', hind: 'land', tailBend: 3, ears: 'tilted' },
  { ...heights(-1, 0, 0), fore: 'tuck', hind: 'bear', tailBend: 2 },
  { ...heights(0, 1, 1), fore: 'swing', hind: 'push', tailBend: 0 },
];

const CELEBRATE: Partial<Pose>[] = [
  { tailBend: 2 },
  { ...heights(-1, -1, -2), fore: 'bear', hind: 'bear', tailBend: -1 },
  { ...heights(0, 2, 2), fore: 'tuck', hind: 'push', ears: 'back', tailBend: -3 },
  { ...heights(3, 4, 3), fore: 'swing', hind: 'trail', ears: 'back', tailBend: -1 },
  { ...heights(4, 5, 4), fore: 'reach', hind: 'trail', ears: 'tilted', tailBend: 2 },
  { ...heights(4, 3, 4), fore: 'reach', hind: 'fold', tailBend: 0 },
  { ...heights(1, 0, 1), fore: 'land', hind: 'tuck', tailBend: -2 },
  { ...heights(-1, -1, -1), fore: 'bear', hind: 'bear', tailBend: 0 },
];

export const MOTIONS: Record<Motion, Pose[]> = {
  idle: IDLE.map((change) => ({ ...STANDING, ...change })),
  run: RUN.map((change) => ({ ...RUNNING, ...change })),
  celebrate: CELEBRATE.map((change) => ({ ...CHEERING, ...change })),
};

export function poseBefore(pose: LegPose): LegPose {
  if (pose === 'stand') return pose;
  return STRIDE.at(STRIDE.indexOf(pose) - 1) ?? pose;
}

function heights(hipHeight: number, chestHeight: number, headHeight: number): Partial<Pose> {
  return { hipHeight, chestHeight, headHeight };
}
