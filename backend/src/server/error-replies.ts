import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { problemOf, Refusal, type Problem } from '../services/refusal';

const MAX_FAULTS_NAMED = 3;
const MAX_FAULT_LENGTH = 200;

export function replyWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = problemFor(error, request);
  if (problem.code === 'internal') request.log.error({ err: error }, 'request failed');
  sendProblem(reply, problem);
}

export function replyNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  sendProblem(reply, problemOf('not-found'));
}

function sendProblem(reply: FastifyReply, problem: Problem): void {
  void reply.code(problem.status).type('application/json').send(problem);
}

function problemFor(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof Refusal) return error.problem;
  if (error.validation) return problemOf('invalid-request', describeFaults(error));
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return problemOf('too-large', `body: must be at most ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return {
      ...problemOf('invalid-request', 'Content-Type: must be application/json'),
      status: 415,
    };
  }

  // Fastify's own refusals, such as of malformed JSON, say what is wrong and hold no data.
  const status = error.statusCode ?? 500;
  if (status < 500) return { ...problemOf('invalid-request', error.message), status };
  return problemOf('internal');
}

function describeFaults({ validation = [], validationContext }: FastifyError): string {
  const faults = validation.slice(0, MAX_FAULTS_NAMED).map((fault) => {
    const field = fault.instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return `${field}: ${fault.message}`.slice(0, MAX_FAULT_LENGTH);
  });
  return faults.join('; ');
}
