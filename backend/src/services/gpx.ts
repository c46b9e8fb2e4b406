import { setImmediate } from 'node:timers/promises';

import { runTitle, stretchesOf, type RoutePoint, type RunFacts } from '@kilopaw/rules';
import { begin } from 'xmlbuilder';

const CHUNK_LENGTH = 64 * 1024;
const DEGREE_DECIMALS = 7;

/** The only characters that a title may hold and XML may not. */
const NON_CHARACTERS = /[\uFFFE\uFFFF]/g;

/** A run as GPX 1.1, in chunks. */
export async function* writeGpx(run: RunFacts, route: RoutePoint[]): AsyncGenerator<string> {
  let chunk = '';
  const xml = begin((text: string) => {
    chunk += text;
  });

  xml.dec('1.0', 'UTF-8');
  xml.ele('gpx', {
    version: '1.1',
    creator: 'Kilopaw',
    xmlns: 'http://www.topografix.com/GPX/1/1',
  });
  xml.ele('metadata').ele('time').txt(run.startedAt).up().up();
  xml.ele('trk');
  xml.ele('name').txt(runTitle(run).replace(NON_CHARACTERS, '')).up();
  xml.ele('type').txt('running').up();
  for (const stretch of stretchesOf(route)) {
    xml.ele('trkseg');
    for (const { lat, lng, t } of stretch) {
      xml.ele('trkpt', { lat: lat.toFixed(DEGREE_DECIMALS), lon: lng.toFixed(DEGREE_DECIMALS) });
      xml.ele('time').txt(new Date(t).toISOString()).up().up();
      if (chunk.length >= CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
        // Lets other requests be served while a long route is written.
        await setImmediate();
      }
    }
    xml.up();
  }
  xml.end();
  yield chunk;
}
