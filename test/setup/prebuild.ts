import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const NATIVE_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
  'wear',
];

/** Generates both native projects in a copy, so that a developer's own are left alone. */
export default function prebuild({ provide }) {
  const root = mkdtempSync(path.join(tmpdir(), 'kilopaw-prebuild-'));
  NATIVE_INPUTS.forEach((input) => cpSync(input, path.join(root, input), { recursive: true }));
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'), 'junction');

  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: root,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', APPLE_TEAM_ID: 'TESTTEAM00' },
    stdio: 'pipe',
    encoding: 'utf8',
  });
  provide('prebuiltRoot', root);
  return () => rmSync(root, { recursive: true });
}
