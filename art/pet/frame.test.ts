import { FORMS } from '@kilopaw/rules';

import { CLIPS, FOOT_LINE, FRAME_SIZE, STANDING_HEIGHTS } from '@/features/pet/sprite/sheet-layout';

import { FLOWERS } from '../items/flowers';
import { SATCHELS } from '../items/satchels';
import { grid, trim, type Picture } from '../picture';
import { FIGURES } from './figures';
import { flowerFrame, headFrame, petFrame, satchelFrame } from './frame';
import { MOTIONS, STANDING } from './motions';

const POSES = Object.values(MOTIONS).flat();

function lowestRow(frame: Picture) {
  return Math.floor(frame.pixels.findLastIndex(Boolean) / FRAME_SIZE);
}

function furOnTheEdge(frame: Picture) {
  const edges = [0, FRAME_SIZE - 1];
  return frame.pixels.filter((letter, index) => {
    const isOnEdge =
      edges.includes(index % FRAME_SIZE) || edges.includes(Math.floor(index / FRAME_SIZE));
    return isOnEdge && letter && letter !== '#';
  });
}

function hiddenBy(item: Picture, pet: Picture) {
  return pet.pixels.filter((letter, index) => letter && item.pixels[index]);
}

it.each(Object.keys(CLIPS))('has as many %s poses as the sheets have room for', (motion) => {
  expect(MOTIONS[motion]).toHaveLength(CLIPS[motion].frameCount);
});

describe.each(FORMS)('form %i', (form) => {
  const figure = FIGURES[form];
  const run = MOTIONS.run.map((pose) => petFrame(figure, pose));

  it('stands as tall as the app expects', () => {
    expect(trim(petFrame(figure, STANDING)).height).toBe(STANDING_HEIGHTS[form]);
  });

  it('keeps its paws on the ground while it idles', () => {
    const rows = MOTIONS.idle.map((pose) => lowestRow(petFrame(figure, pose)));

    expect(new Set(rows)).toEqual(new Set([FOOT_LINE - 1]));
  });

  it('has a different drawing in every frame of the run', () => {
    expect(new Set(run.map((frame) => frame.pixels.join())).size).toBe(run.length);
  });

  it('is in the air twice a stride', () => {
    expect(run.filter((frame) => lowestRow(frame) < FOOT_LINE - 1)).toHaveLength(2);
  });

  it('is never cut off by the edge of its frame', () => {
    expect(POSES.filter((pose) => furOnTheEdge(petFrame(figure, pose)).length > 0)).toEqual([]);
  });

  it.each(Object.entries(SATCHELS))('carries %s against its body in every frame', (_, art) => {
    const overlaps = POSES.map(
      (pose) => hiddenBy(satchelFrame(figure, pose, grid(art.worn)), petFrame(figure, pose)).length,
    );

    expect(Math.min(...overlaps)).toBeGreaterThan(40);
  });

  it.each(Object.entries(FLOWERS))('wears %s clear of its eyes in every frame', (_, art) => {
    const hidden = POSES.flatMap((pose) =>
      hiddenBy(flowerFrame(figure, pose, grid(art.worn)), headFrame(figure, pose)),
    );

    expect(hidden).not.toContain('#');
  });
});
