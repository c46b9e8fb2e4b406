import type { FastifyInstance } from 'fastify';

import { LIMITS } from '../config/limits';
import { Refusal } from '../services/refusal';

const [QUOTE, BACKSLASH, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] =
  Buffer.from('"\\[]{}');

export function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      // Many clients send their JSON content type with a DELETE too.
      if (body.length === 0) return done(null, undefined);
      if (isNestedTooDeeply(body)) {
        const message = `body: must not be nested more than ${LIMITS.jsonDepth} levels deep`;
        return done(new Refusal('invalid-request', message));
      }
      return parseJson(request, body.toString(), done);
    },
  );
}

/** Looks at the bytes, because parsing megabytes of open brackets would itself take seconds. */
function isNestedTooDeeply(json: Buffer): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= LIMITS.jsonDepth; index++) {
    const byte = json[index];
    if (byte === BACKSLASH) index++;
    else if (byte === QUOTE) isInString = !isInString;
    else if (isInString) continue;
    else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) depth++;
    else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) depth--;
  }
  return depth > LIMITS.jsonDepth;
}
