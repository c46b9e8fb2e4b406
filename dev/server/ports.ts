import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import getPort from 'get-port';

type HeldPort = { port: number; release(): void };

export function backendPort(): number {
  return parsePort(process.env.PORT || '4000', 'PORT');
}

export function appPort(): number {
  return parsePort(process.env.APP_PORT || '8081', 'APP_PORT');
}

export async function requireFreePort(port: number, setting: string): Promise<void> {
  if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
    throw new Error(`Port ${port} is in use. Stop what is using it, or set ${setting} to another.`);
  }
}

/** Keeps a port, by default any free one, for a server that must know it before it can listen. */
export async function holdPort(host: string, port: number = 0): Promise<HeldPort> {
  const holder = createServer((socket) => socket.destroy());
  await once(holder.listen(port, host), 'listening');

  return { port: (holder.address() as AddressInfo).port, release: () => holder.close() };
}

function parsePort(text: string, setting: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${setting} must be a port number from 1 to 65535.`);
  }
  return port;
}
