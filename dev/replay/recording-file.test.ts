import { parseRecordingFile } from './recording-file';

const T = Date.parse('2026-05-04T07:00:00Z');
const POINT = { lat: 48.85, lng: 2.35, t: T, acc: 8 };

function parse(file: object) {
  return parseRecordingFile(JSON.stringify(file));
}

it('starts the run at the first fix', () => {
  expect(parse({ points: [POINT] }).startedAt).toBe(T);
});

it('starts the run at startedAt where the file has one', () => {
  expect(parse({ startedAt: T + 5000, points: [POINT] }).startedAt).toBe(T + 5000);
});

it('gives a fix with no accuracy one of 5 m', () => {
  expect(parse({ points: [{ ...POINT, acc: null }] }).fixes[0].acc).toBe(5);
});

it('names the place of a bad value', () => {
  expect(() => parse({ points: [POINT, { ...POINT, lat: '48,85' }] })).toThrow('points[1].lat');
});

it('refuses times in seconds', () => {
  expect(() => parse({ points: [{ ...POINT, t: T / 1000 }] })).toThrow('epoch milliseconds');
});

it('refuses a pause that ends before it starts', () => {
  expect(() => parse({ points: [], pauses: [[T + 1, T]] })).toThrow('ends before it starts');
});

it('refuses a file that is not JSON', () => {
  expect(() => parseRecordingFile('<gpx/>')).toThrow('not a JSON recording');
});
