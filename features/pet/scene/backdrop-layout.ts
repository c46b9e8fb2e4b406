// A backdrop is one image: its layers from back to front, one below the other. art/ draws it so.

/** Each layer repeats sideways after this many art pixels. */
export const LAYER_WIDTH = 256;
export const LAYER_HEIGHT = 192;

/** The row of a layer that the pet stands on. */
export const GROUND_LINE = 156;

export const LANDSCAPE_LAYERS = [
  'sky',
  'clouds',
  'mountains',
  'lake',
  'meadow',
  'path',
  'verge',
] as const;

/** The belt shows through a slot in the treadmill, and the landscape through the window. */
export const ROOM_LAYERS = ['belt', 'room'] as const;

export type LandscapeLayer = (typeof LANDSCAPE_LAYERS)[number];
export type RoomLayer = (typeof ROOM_LAYERS)[number];
