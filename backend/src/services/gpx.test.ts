import { text } from 'node:stream/consumers';

import { aRun } from '@kilopaw/rules/testing';

import { writeGpx } from './gpx';

const point = { lat: 48.8566, lng: -2.3522, t: Date.parse('2026-06-10T07:00:01Z'), acc: 5 };

it('writes a GPX 1.1 track', async () => {
  expect(await text(writeGpx(aRun(), [point]))).toBe(
    '<?xml version="1.0" encoding="UTF-8"?>' +
      '<gpx version="1.1" creator="Kilopaw" xmlns="http://www.topografix.com/GPX/1/1">' +
      '<metadata><time>2026-06-10T07:00:00.000Z</time></metadata>' +
      '<trk><name>Morning run</name><type>running</type><trkseg>' +
      '<trkpt lat="48.8566000" lon="-2.3522000"><time>2026-06-10T07:00:01.000Z</time></trkpt>' +
      '</trkseg></trk></gpx>',
  );
});

it('starts a segment with each stretch', async () => {
  const gpx = await text(writeGpx(aRun(), [point, point, { ...point, startsStretch: true }]));

  const segments = gpx.split('<trkseg>').slice(1);

  expect(segments.map((segment) => segment.match(/<trkpt/g)?.length)).toEqual([2, 1]);
});

it.each([
  ['<&" 🏃', '&lt;&amp;" 🏃'],
  ['Fish &amp; chips', 'Fish &amp;amp; chips'],
  [']]></name>', ']]&gt;&lt;/name&gt;'],
  ['a\uffffb', 'ab'],
])('keeps the title %s as text', async (title, escaped) => {
  expect(await text(writeGpx(aRun({ title }), [point]))).toContain(`<name>${escaped}</name>`);
});

it('writes a longitude beside the prime meridian without an exponent', async () => {
  expect(await text(writeGpx(aRun(), [{ ...point, lng: 1e-7 }]))).toContain('lon="0.0000001"');
});
