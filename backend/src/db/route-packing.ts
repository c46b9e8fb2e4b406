import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

import type { RoutePoint } from '@kilopaw/rules';

import { readVarints, writeVarints } from './varints';

// A packed route is a format byte, then five deflated columns: latitudes, longitudes, times,
// accuracies and stretch marks. Each holds whole numbers, as the change from the point before.

const FORMAT = 1;
const COLUMN_COUNT = 5;

/** About a centimetre. A polyline's usual 1e5 zigzags enough to lengthen a run by almost 1%. */
const STEPS_PER_DEGREE = 1e7;
const STEPS_PER_ACCURACY_METER = 10;

export function packRoute(route: RoutePoint[]): Buffer {
  const columns = [
    changesIn(route, (point) => point.lat * STEPS_PER_DEGREE),
    changesIn(route, (point) => point.lng * STEPS_PER_DEGREE),
    changesIn(route, (point) => point.t),
    changesIn(route, (point) => point.acc * STEPS_PER_ACCURACY_METER),
    changesIn(route, (point) => (point.startsStretch ? 1 : 0)),
  ];
  const bytes = Buffer.concat(columns.map(writeVarints));
  // GPS noise has no long repeats to search for, so this packs as well as the default, sooner.
  const deflated = deflateRawSync(bytes, { strategy: constants.Z_RLE });
  return Buffer.concat([Buffer.of(FORMAT), deflated]);
}

export function unpackRoute(packed: Buffer): RoutePoint[] {
  if (packed[0] !== FORMAT) throw new RangeError(`Unknown route format ${packed[0]}.`);

  const changes = readVarints(inflateRawSync(packed.subarray(1)));
  const pointCount = changes.length / COLUMN_COUNT;
  const change = (column: number, index: number): number =>
    changes[column * pointCount + index] ?? 0;

  const route: RoutePoint[] = [];
  const sum = { lat: 0, lng: 0, t: 0, acc: 0, mark: 0 };
  for (let index = 0; index < pointCount; index++) {
    sum.lat += change(0, index);
    sum.lng += change(1, index);
    sum.t += change(2, index);
    sum.acc += change(3, index);
    sum.mark += change(4, index);
    const point: RoutePoint = {
      lat: sum.lat / STEPS_PER_DEGREE,
      lng: sum.lng / STEPS_PER_DEGREE,
      t: sum.t,
      acc: sum.acc / STEPS_PER_ACCURACY_METER,
    };
    if (sum.mark === 1) point.startsStretch = true;
    route.push(point);
  }
  return route;
}

function changesIn(route: RoutePoint[], valueOf: (point: RoutePoint) => number): number[] {
  let previous = 0;
  return route.map((point) => {
    const value = Math.round(valueOf(point));
    const change = value - previous;
    previous = value;
    return change;
  });
}
