import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { isCurrent, writeArtFile } from './art-file';
import { draw } from './picture';

const folder = mkdtempSync(join(tmpdir(), 'kilopaw-art-'));

afterAll(() => rmSync(folder, { recursive: true }));

function anImage(name: string, rows: string) {
  return { path: join(folder, name), picture: draw(rows, { o: '#ff8800', x: '#000000' }) };
}

describe('isCurrent', () => {
  it.each(['o. .x', 'ox xo'])('accepts the image %s just after it was written', (rows) => {
    writeArtFile(anImage('same.png', rows));

    expect(isCurrent(anImage('same.png', rows))).toBe(true);
  });

  it('notices one changed pixel', () => {
    writeArtFile(anImage('changed.png', 'o. .o'));

    expect(isCurrent(anImage('changed.png', 'o. .x'))).toBe(false);
  });

  it('notices a missing image', () => {
    expect(isCurrent(anImage('missing.png', 'o'))).toBe(false);
  });
});
