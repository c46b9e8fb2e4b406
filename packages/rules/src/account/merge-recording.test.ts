import { factsOfRecording } from '../route';
import { aRecording } from '../testing';
import { mergeRecording } from './merge-recording';

const phone = (meters) => factsOfRecording(aRecording({ meters }));
const watch = (meters) =>
  factsOfRecording(aRecording({ source: 'watch', meters, avgHeartRate: 150 }));
const merge = (first, second) =>
  mergeRecording(mergeRecording(undefined, 'id', first), 'id', second);

it('takes distance and source from the recording with more metres', () => {
  expect(merge(phone(25_000), watch(42_195))).toMatchObject({ meters: 42_195, source: 'watch' });
});

it('takes the heart rate from the watch, even when the phone leads', () => {
  expect(merge(watch(4900), phone(5000))).toMatchObject({ source: 'phone', avgHeartRate: 150 });
});

it.each([4900, 5000, 5100])('merges a %i m watch recording alike in either order', (meters) => {
  expect(merge(phone(5000), watch(meters))).toEqual(merge(watch(meters), phone(5000)));
});

it('ignores a second recording from the same source', () => {
  expect(merge(phone(5000), phone(9000)).meters).toBe(5000);
});

it('keeps the title when a longer recording arrives', () => {
  const named = { ...mergeRecording(undefined, 'id', phone(5000)), title: 'Hills' };

  expect(mergeRecording(named, 'id', watch(6000)).title).toBe('Hills');
});
