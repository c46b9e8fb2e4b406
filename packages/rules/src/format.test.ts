import {
  formatCountOf,
  formatDistance,
  formatDistanceLeft,
  formatDuration,
  formatMilestone,
  formatPace,
} from './format';

it.each([
  [4999, 'km', '4.99 km'],
  [5000, 'km', '5.00 km'],
  [1150, 'km', '1.15 km'],
  [1_234_567, 'km', '1,234.56 km'],
  [1609, 'mi', '0.99 mi'],
  [1610, 'mi', '1.00 mi'],
  [42_195, 'mi', '26.21 mi'],
])('cuts %i m in %s to %s', (meters, units, text) => {
  expect(formatDistance(meters, units)).toBe(text);
});

it('never shows distance still to run as nothing', () => {
  expect(formatDistanceLeft(1, 'km')).toBe('0.01 km');
});

it.each([
  [21_097, 'km', '21.1 km'],
  [42_195, 'km', '42.2 km'],
  [50_000, 'km', '50 km'],
  [21_097, 'mi', '13.1 mi'],
])('shows the milestone %i m in %s as %s', (meters, units, text) => {
  expect(formatMilestone(meters, units)).toBe(text);
});

it.each([
  [0, '0:00'],
  [307, '5:07'],
  [3599.9, '59:59'],
  [3600, '1:00:00'],
  [172_800, '48:00:00'],
])('shows %d seconds as %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

it.each([
  [359.6, 'km', '6:00 /km'],
  [300, 'mi', '8:03 /mi'],
  [null, 'km', '–:–– /km'],
])('shows a pace of %s s/km in %s as %s', (secondsPerKm, units, text) => {
  expect(formatPace(secondsPerKm, units)).toBe(text);
});

it.each([
  [1, '1 gem'],
  [1250, '1,250 gems'],
])('counts %i as %s', (count, text) => {
  expect(formatCountOf(count, 'gem')).toBe(text);
});
