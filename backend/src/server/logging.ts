import type { FastifyRequest, FastifyServerOptions } from 'fastify';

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

/**
 * Keeps what failed and where, and drops the message and every other field: Drizzle's hold the SQL
 * and its values, PostgreSQL's the row, and openid-client's the tokens.
 */
function describeError(error: NodeJS.ErrnoException): LoggedError {
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ {4}at .+$/gm) ?? [];
  return {
    type: error.constructor.name,
    code: error.code,
    message: '[withheld]',
    stack: frames.join('\n'),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}
