import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import { ResponseBodyError } from 'openid-client';

/** The last two are openid-client's. Drizzle's messages hold SQL, and PostgreSQL's hold values. */
const TYPES_WITH_SAFE_MESSAGES = [
  'Error',
  'TypeError',
  'RangeError',
  'ClientError',
  'OperationProcessingError',
];

export type LogStream = { write(line: string): void };

type LoggedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: LoggedError;
};

export function loggerOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return { level, stream, serializers: { req: describeRequest, err: describeError } };
}

/** The route's pattern stands in for the address, whose query can hold a sign-in code. */
function describeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

/** Errors carry data in their fields too, such as a row or an issuer's tokens, so few are kept. */
function describeError(error: NodeJS.ErrnoException): LoggedError {
  const type = error.constructor.name;
  const isMessageSafe = TYPES_WITH_SAFE_MESSAGES.includes(type);
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ {4}at .+$/gm) ?? [];
  return {
    type,
    code: error instanceof ResponseBodyError ? error.error : error.code,
    message: isMessageSafe ? error.message : '[withheld]',
    stack: frames.join('\n'),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}
