import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { fixesAlong, moving } from '@kilopaw/rules/testing';

const folder = mkdtempSync(path.join(tmpdir(), 'kilopaw-replay-'));

afterAll(() => rmSync(folder, { recursive: true }));

function replay(...args: string[]) {
  const env = { ...process.env, INIT_CWD: folder };
  const command = ['--import', 'tsx', path.join(__dirname, 'replay.ts'), ...args];
  return spawnSync(process.execPath, command, { env, encoding: 'utf8' });
}

it('prints the name and metres of each file as JSON', () => {
  const recording = { points: fixesAlong([moving(1200)]) };
  writeFileSync(path.join(folder, 'park.json'), JSON.stringify(recording));

  const { stdout } = replay('--json', 'park.json');

  expect(JSON.parse(stdout)).toEqual([{ name: 'park', meters: 1200 }]);
});

it('fails with the name of a file that it cannot read', () => {
  expect(replay('missing.json')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^missing\.json: .*no such file/),
  });
});
