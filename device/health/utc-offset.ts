import { millisecondsInMinute } from 'date-fns/constants';

const TO_THE_SECOND: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hourCycle: 'h23',
};

/** Minutes east of UTC in a named zone at that moment, or undefined for an unknown zone. */
export function utcOffsetMinutesIn(timeZone: string, at: Date): number | undefined {
  try {
    const minutes = Math.round(
      (wallClockIn(timeZone, at) - wallClockIn('UTC', at)) / millisecondsInMinute,
    );
    return Number.isNaN(minutes) ? undefined : minutes;
  } catch {
    // Another app wrote the zone's name, and Intl throws on one that it does not know.
    return undefined;
  }
}

function wallClockIn(timeZone: string, at: Date): number {
  const parts = new Intl.DateTimeFormat('en-US', { ...TO_THE_SECOND, timeZone }).formatToParts(at);
  const read = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  return Date.UTC(
    read('year'),
    read('month') - 1,
    read('day'),
    read('hour'),
    read('minute'),
    read('second'),
  );
}
