import { runTitle, sourceTag } from './run-labels';
import { aRun } from './testing';

it.each([
  ['03:59', 'Night run'],
  ['04:00', 'Morning run'],
  ['12:00', 'Afternoon run'],
  ['17:00', 'Evening run'],
  ['21:00', 'Night run'],
])('calls an untitled run at %s a %s', (time, title) => {
  expect(runTitle(aRun({ startedAt: `2026-06-10T${time}:00Z` }))).toBe(title);
});

it('prefers the runner’s own title', () => {
  expect(runTitle(aRun({ title: 'Round the lake' }))).toBe('Round the lake');
});

it('tags an import with its app’s name', () => {
  expect(sourceTag({ source: 'import', sourceName: 'Garmin Connect' })).toBe('Garmin Connect');
});
