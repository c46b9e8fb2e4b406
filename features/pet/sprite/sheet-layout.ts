// art/ lays every sheet out this way, and both watch apps read the pet's sheets the same way.

export const FRAME_SIZE = 56;
export const SHEET_COLUMNS = 8;

/** Where the ground starts in a frame. */
export const FOOT_LINE = 54;

/** From the ground to the tips of the ears, by form. */
export const STANDING_HEIGHTS = { 1: 38, 2: 48, 3: 50 };

export const AVATAR_SIZE = 36;
export const ITEM_ICON_SIZE = 24;
export const SWATCH_SIZE = 8;

/** The frame of a stage, on which a pet is shown off. */
export const STAGE = { width: 192, height: 72, footLine: 63 };

/** From the quietest to the grandest. */
export const BACKDROPS = ['calm', 'glow', 'rays', 'stars'] as const;

export type Backdrop = (typeof BACKDROPS)[number];

export type Clip = { firstFrame: number; frameCount: number };

export const CLIPS = {
  idle: { firstFrame: 0, frameCount: 16 },
  run: { firstFrame: 16, frameCount: 8 },
  celebrate: { firstFrame: 24, frameCount: 8 },
} satisfies Record<string, Clip>;

export const BASKET_CLIPS = {
  peek: { firstFrame: 0, frameCount: 16 },
  rattle: { firstFrame: 16, frameCount: 8 },
} satisfies Record<string, Clip>;

export const STAGE_CLIPS = {
  backdrop: { firstFrame: 0, frameCount: 16 },
  confetti: { firstFrame: 16, frameCount: 24 },
} satisfies Record<string, Clip>;

export type Motion = keyof typeof CLIPS;

export const IDLE_CYCLES_PER_SECOND = 6 / CLIPS.idle.frameCount;
export const CELEBRATE_CYCLES_PER_SECOND = 10 / CLIPS.celebrate.frameCount;

/** The sheet's frame that shows once the clip has played so many times. */
export function frameAfter(cycles: number, { firstFrame, frameCount }: Clip): number {
  'worklet';
  return firstFrame + (Math.floor(cycles * frameCount) % frameCount);
}
