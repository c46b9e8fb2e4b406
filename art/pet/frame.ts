import { FRAME_SIZE } from '@/features/pet/sprite/sheet-layout';

import { at, compose, outline, paint, pixelAt, plot, type Layer, type Picture } from '../picture';
import type { Figure, LegPose, Point } from './figure';
import { poseBefore, type Pose } from './motions';

const OUTLINE_LETTER = '#';
const CREASE_LETTER = '%';
const RUNNING_STANCE = 3;
const IN_SHADOW = { '+': 'x', o: 'x', x: 'X', X: 'X', w: 'v', v: 'u' };

/** The pet in one pose, still in letters, so that any coat can paint it. */
export function petFrame(figure: Figure, pose: Pose): Picture {
  const backToFront = [farLegs, tail, trunk, ruff, headFrame].map((drawPart) =>
    drawPart(figure, pose),
  );
  return outlined(backToFront.reduce(overlap));
}

/** The satchel alone, less what the head and ruff hide, so that it can be drawn over the pet. */
export function satchelFrame(figure: Figure, pose: Pose, satchel: Picture): Picture {
  const { satchelStrap, satchelCenter } = figure.body;
  const worn = inFrame([satchelStrap, centeredOn(satchelCenter, outline(satchel, OUTLINE_LETTER))]);
  const lifted = inFrame([at(worn, 0, -pose.chestHeight)]);
  const cover = outlined(overlap(ruff(figure, pose), headFrame(figure, pose)));
  return plot(FRAME_SIZE, FRAME_SIZE, (x, y) =>
    pixelAt(cover, x, y) ? undefined : pixelAt(lifted, x, y),
  );
}

export function flowerFrame(figure: Figure, pose: Pose, flower: Picture): Picture {
  const worn = centeredOn(figure.head.flowerCenter, outline(flower, OUTLINE_LETTER));
  return inFrame([moved(worn, 0, pose.headHeight)]);
}

export function headFrame({ head: { ears, skull, faces } }: Figure, pose: Pose): Picture {
  const layers = [ears[pose.ears], skull, faces[pose.face]];
  return inFrame(layers.map((layer) => moved(layer, 0, pose.headHeight)));
}

function ruff({ body }: Figure, pose: Pose): Picture {
  return inFrame(body.ruff ? [moved(body.ruff, 0, pose.chestHeight)] : []);
}

function trunk({ body, legs }: Figure, pose: Pose): Picture {
  const fore = moved(legs.fore[pose.fore], 0, legHeight(pose.fore, pose.chestHeight));
  const hind = moved(legs.hind[pose.hind], pose.gather, legHeight(pose.hind, pose.hipHeight));
  return inFrame([
    moved(body.rump, pose.gather, pose.hipHeight),
    moved(body.chest, 0, pose.chestHeight),
    at(overlap(inFrame([hind]), inFrame([fore])), 0, 0),
  ]);
}

function farLegs({ legs }: Figure, pose: Pose): Picture {
  const fore = pose.isStaggered ? poseBefore(pose.fore) : pose.fore;
  const hind = pose.isStaggered ? poseBefore(pose.hind) : pose.hind;
  const ahead = pose.isStaggered ? RUNNING_STANCE : legs.stance;
  const pair = inFrame([
    moved(legs.fore[fore], ahead, legHeight(fore, pose.chestHeight)),
    moved(legs.hind[hind], ahead + pose.gather, legHeight(hind, pose.hipHeight)),
  ]);
  return paint(pair, IN_SHADOW);
}

/** A paw that carries weight stays on the ground, and no paw sinks below it. */
function legHeight(leg: LegPose, jointHeight: number): number {
  return leg === 'stand' || leg === 'bear' ? 0 : Math.max(0, jointHeight);
}

function tail({ body }: Figure, pose: Pose): Picture {
  const bend = pose.tail === 'raised' ? bentSideways : bentUpwards;
  const slices = bend(body.tails[pose.tail], pose.tailBend);
  return inFrame(slices.map((slice) => moved(slice, pose.gather, pose.hipHeight)));
}

/** Slides the rows so that the top moves right by `pixels` and the bottom stays. */
function bentSideways({ picture, x: left, y: top }: Layer, pixels: number): Layer[] {
  return Array.from({ length: picture.height }, (_, y) => {
    const row = plot(picture.width, 1, (x) => pixelAt(picture, x, y));
    return at(row, left + Math.round(pixels * (1 - y / picture.height)), top + y);
  });
}

/** Slides the columns so that the left end moves up by `pixels` and the right end stays. */
function bentUpwards({ picture, x: left, y: top }: Layer, pixels: number): Layer[] {
  return Array.from({ length: picture.width }, (_, x) => {
    const column = plot(1, picture.height, (_x, y) => pixelAt(picture, x, y));
    return at(column, left + x, top - Math.round(pixels * (1 - x / picture.width)));
  });
}

/** Where one part lies over another, a crease in the fur's darkest shade keeps them apart. */
function overlap(behind: Picture, front: Picture): Picture {
  const edge = outlined(front);
  return plot(FRAME_SIZE, FRAME_SIZE, (x, y) => {
    const isCrease = pixelAt(edge, x, y) && pixelAt(behind, x, y);
    return pixelAt(front, x, y) ?? (isCrease ? CREASE_LETTER : pixelAt(behind, x, y));
  });
}

function outlined(frame: Picture): Picture {
  return inFrame([at(outline(frame, OUTLINE_LETTER), -1, -1)]);
}

function centeredOn({ x, y }: Point, picture: Picture): Layer {
  return at(picture, x - Math.floor(picture.width / 2), y - Math.floor(picture.height / 2));
}

function moved({ picture, x, y }: Layer, forward: number, up: number): Layer {
  return at(picture, x + forward, y - up);
}

function inFrame(layers: Layer[]): Picture {
  return compose(FRAME_SIZE, FRAME_SIZE, layers);
}
