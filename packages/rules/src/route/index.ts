export { BESTS } from './bests';
export { cleanFixes, type CleanedRun, type RawRun } from './clean-fixes';
export {
  metersBetween,
  moveBy,
  offsetFrom,
  routeMeters,
  stretchesOf,
  type Offset,
  type Position,
} from './geometry';
export { WEAK_ACCURACY_METERS, type Motion } from './motion';
export { factsOfRecording } from './recording-facts';
export { fastestSplit, splitsOf, type Split } from './splits';
export { marksAlong, type RunTotals } from './timeline';
export { createTrack } from './track';
export { trimRecording } from './trim';
