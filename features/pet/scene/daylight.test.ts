import { daylightAt } from './daylight';

it.each([
  ['dawn', 5, 7],
  ['day', 8, 17],
  ['dusk', 18, 20],
  ['night', 21, 4],
])('is %s from %i:00 to %i:59', (daylight, firstHour, lastHour) => {
  expect([daylightAt(firstHour), daylightAt(lastHour)]).toEqual([daylight, daylight]);
});
