import { ApiError, localError } from './api-error';
import { zProblem } from './generated/zod.gen';

// Captive portals and proxies answer in the server's place, with any status. Such an answer must
// pass neither for a success, which would drop a run from the queue, nor for a refusal.

export type Reply<Data> = { response: Response; data?: Data; error?: unknown };

export function dataOf<Data>(reply: Reply<Data>, contentType: string = 'application/json'): Data {
  const { response, data } = reply;
  if (!response.ok) throw errorOf(reply);

  const isExpectedType = response.headers.get('content-type')?.startsWith(contentType);
  // The generated client takes an empty body for `{}` without checking it.
  const isEmpty = response.status === 204 || response.headers.get('content-length') === '0';
  if (!isExpectedType || isEmpty || data === undefined) throw localError('bad-reply');
  return data;
}

/** For a call that was made with `parseAs: 'arrayBuffer'`, which the generated types ignore. */
export function bytesOf(reply: Reply<unknown>, contentType: string): Uint8Array {
  return new Uint8Array(dataOf(reply, contentType) as ArrayBuffer);
}

export function expectNoContent(reply: Reply<unknown>): void {
  if (reply.response.status !== 204) throw errorOf(reply);
}

export function isUnauthorized(reply: Reply<unknown>): boolean {
  return reply.response.status === 401 && errorOf(reply).status === 401;
}

export function errorOf({ response, error }: Reply<unknown>): ApiError {
  const { status } = response;
  const retryAfterSeconds = Number(response.headers.get('retry-after')) || undefined;

  const problem = zProblem.safeParse(error).data;
  if (problem?.status === status) return new ApiError({ ...problem, retryAfterSeconds });

  if (status === 429 || status >= 500) {
    const message = 'Kilopaw is unavailable just now. Please try again soon.';
    return new ApiError({ status, code: 'unavailable', message, retryAfterSeconds });
  }
  return localError('bad-reply');
}
