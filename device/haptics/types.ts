/** `select` for a choice, `control` for a run control, `success` for something reached. */
export type HapticKind = 'select' | 'control' | 'success';

export type Haptics = {
  play(kind: HapticKind): void;
};
