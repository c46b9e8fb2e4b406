import { FRAME_SIZE } from '@/features/pet/sprite/sheet-layout';

import { at, outline, paint, pixelAt, plot, type Picture } from '../picture';
import {
  bentSideways,
  bentUpwards,
  centeredOn,
  inFrame,
  moved,
  OUTLINE_LETTER,
  outlined,
  overlap,
  smoothed,
  withoutPinholes,
} from './assembly';
import type { Figure, LegPose } from './figure';
import { poseBefore, type Pose } from './motions';

const RUNNING_STANCE = 3;
const IN_SHADOW = { '+': 'x', o: 'x', x: 'X', X: 'X', w: 'v', v: 'u' };

/** The pet in one pose, still in letters, so that any coat can paint it. */
export function petFrame(figure: Figure, pose: Pose): Picture {
  const backToFront = [farLegs, tail, trunk, ruff, headFrame].map((drawPart) =>
    drawPart(figure, pose),
  );
  return withoutPinholes(outlined(backToFront.reduce(overlap)));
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
  return smoothed(inFrame(slices.map((slice) => moved(slice, pose.gather, pose.hipHeight))));
}
