import { METERS_PER_UNIT, type Units } from './units';

const NO_PACE = '–:––';

/** The number alone, cut to two decimals so that it never shows distance not yet run: "4.99". */
export function distanceFigure(meters: number, units: Units): string {
  const hundredths = Math.floor((meters * 100) / METERS_PER_UNIT[units]);
  return groupThousands((hundredths / 100).toFixed(2));
}

/** "4.99 km" */
export function formatDistance(meters: number, units: Units): string {
  return `${distanceFigure(meters, units)} ${units}`;
}

/** Distance still to run, rounded up so that running it is always enough: "0.01 km". */
export function formatDistanceLeft(meters: number, units: Units): string {
  const hundredths = Math.ceil((meters * 100) / METERS_PER_UNIT[units]);
  return `${groupThousands((hundredths / 100).toFixed(2))} ${units}`;
}

/** A threshold, to one decimal at most: "50 km", "21.1 km", "13.1 mi". */
export function formatMilestone(meters: number, units: Units): string {
  const tenths = Math.round((meters * 10) / METERS_PER_UNIT[units]);
  return `${groupThousands(String(tenths / 10))} ${units}`;
}

/** "5:07", or "1:05:07" from an hour on. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const secondsPart = twoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${secondsPart}` : `${minutes}:${secondsPart}`;
}

/** The time per kilometre or mile alone: "5:00". */
export function paceFigure(secondsPerKm: number | null, units: Units): string {
  if (secondsPerKm === null) return NO_PACE;
  return formatDuration(Math.round((secondsPerKm * METERS_PER_UNIT[units]) / 1000));
}

/** "5:00 /km" */
export function formatPace(secondsPerKm: number | null, units: Units): string {
  return `${paceFigure(secondsPerKm, units)} /${units}`;
}

/** "1,250" */
export function formatCount(count: number): string {
  return groupThousands(String(count));
}

/** "1 gem", "1,250 gems" */
export function formatCountOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

// `toLocaleString` builds a formatter on every call, which is too slow for a list on Hermes.
function groupThousands(figure: string): string {
  return figure.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}
