import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { cleanFixes, formatCount, type CleanedRun } from '@kilopaw/rules';

import { parseRecordingFile } from './recording-file';

const USAGE = `Usage: npm run -s replay -- [--json] FILE...

Measures GPS recordings with the app's own distance code. docs/distance.md describes the files.`;

type Replay = CleanedRun & { name: string; fixCount: number };

function main(): void {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (files.length === 0) throw new Error(USAGE);

  const replays = files.map(replayFile);
  console.log(values.json ? asJson(replays) : asTable(replays));
}

function replayFile(file: string): Replay {
  try {
    // npm runs a script in the project's root, and passes on where the command was typed.
    const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '', file));
    // Unlike `toString`, this drops the byte order mark that Windows tools write.
    const recording = parseRecordingFile(new TextDecoder().decode(bytes));
    const name = recording.name || path.parse(file).name;
    return { ...cleanFixes(recording), name, fixCount: recording.fixes.length };
  } catch (cause) {
    throw new Error(`${file}: ${messageOf(cause)}`, { cause });
  }
}

function asJson(replays: Replay[]): string {
  return JSON.stringify(replays.map(({ name, meters }) => ({ name, meters })));
}

function asTable(replays: Replay[]): string {
  const nameWidth = Math.max(...replays.map(({ name }) => name.length));
  const lines = replays.map(({ name, meters, rideMeters, route, fixCount }) => {
    const kept = `${formatCount(route.length)} of ${formatCount(fixCount)} fixes kept`;
    const ride = rideMeters > 0 ? `, ${formatCount(rideMeters)} m in a vehicle left out` : '';
    return `${name.padEnd(nameWidth)}${formatCount(meters).padStart(9)} m   ${kept}${ride}`;
  });
  return lines.join('\n');
}

function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

try {
  main();
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
