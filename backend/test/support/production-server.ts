import { exec, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { localEnvironment } from '@/dev/server/local-environment';

const BACKEND_FOLDER = path.join(__dirname, '../..');

/** What npm needs, and where `pg` finds whatever DATABASE_URL leaves out. */
const INHERITED_VARIABLE = /^(PATH|HOME|USER|PG\w+)$/;

export const BUILT_SERVER = path.join(BACKEND_FOLDER, 'dist/main.js');

export type ProductionServer = {
  url: string;
  port: number;
  process: ChildProcessWithoutNullStreams;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

export async function buildProductionServer(): Promise<void> {
  await promisify(exec)('npm run build', { cwd: BACKEND_FOLDER });
}

/**
 * The built server in a process of its own. It cannot reach an issuer, but it accepts the tokens of
 * a test backend on the same database. If it refuses to start, this rejects with what it printed.
 */
export async function startProductionServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
  [command, ...args]: [string, ...string[]] = [process.execPath, BUILT_SERVER],
): Promise<ProductionServer> {
  const port = Number(environment.PORT ?? (await getPort({ host: '127.0.0.1' })));
  const child = spawn(command, args, {
    cwd: BACKEND_FOLDER,
    env: {
      ...localEnvironment(databaseUrl),
      NODE_ENV: 'production',
      ...inheritedEnvironment(),
      PORT: String(port),
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const exited = once(child, 'exit');
  const errorOutput = text(child.stderr);

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => line.includes('listening') && resolve());
    void exited.then(async () => reject(new Error(await errorOutput)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    process: child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

function inheritedEnvironment(): Record<string, string | undefined> {
  const variables = Object.entries(process.env);
  return Object.fromEntries(variables.filter(([name]) => INHERITED_VARIABLE.test(name)));
}
