import pTimeout from 'p-timeout';

import { localError } from './api-error';
import { createClient, type Client } from './generated/client';
import type { Reply } from './replies';

const USUAL_TIMEOUT_MS = 15_000;

/** One of the generated functions, with its own arguments filled in. */
export type Call<Data> = (options: {
  client: Client;
  signal: AbortSignal;
  auth?: string;
}) => Promise<Partial<Reply<Data>>>;

/** Resolves to a whole reply of any status, and throws if none arrives in time. */
export type Send = <Data>(call: Call<Data>, timeoutMs?: number) => Promise<Reply<Data>>;

export type Fetch = (request: Request) => Promise<Response>;

export function createSend(baseUrl: string, fetch: Fetch): Send {
  const client = createClient({ baseUrl, fetch: fetch as typeof globalThis.fetch });

  async function receive<Data>(call: Call<Data>, signal: AbortSignal): Promise<Reply<Data>> {
    const { response, data, error } = await call({ client, signal }).catch((cause: unknown) => {
      throw localError(isUnreadableBody(cause) ? 'bad-reply' : 'offline', cause);
    });
    if (!response) throw localError('offline', error);
    return { response, data, error };
  }

  return (call, timeoutMs = USUAL_TIMEOUT_MS) =>
    withTimeout(timeoutMs, (signal) => receive(call, signal));
}

/** Rejects by itself, as not every `fetch` does when it is aborted in the middle of a body. */
function withTimeout<Result>(
  timeoutMs: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return pTimeout(work(controller.signal), {
    milliseconds: timeoutMs,
    fallback(): never {
      controller.abort();
      throw localError('timeout');
    },
  });
}

function isUnreadableBody(error: unknown): boolean {
  return error instanceof Error && ['SyntaxError', 'ZodError'].includes(error.name);
}
