import { isUtf8 } from 'node:buffer';

import type { FastifyInstance } from 'fastify';

import { LIMITS } from '../config/limits';
import { Refusal } from '../services/refusal';

const [QUOTE, BACKSLASH, COMMA] = Buffer.from('"\\,');
const [OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] = Buffer.from('[]{}');

const NOT_UTF_8 = 'body: must be encoded as UTF-8';
const TOO_DEEP = `body: must not be nested more than ${LIMITS.jsonDepth} levels deep`;
const TOO_MANY_VALUES = `body: must not hold more than ${LIMITS.jsonValues} values`;

export function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      // Many clients send their JSON content type with a DELETE too.
      if (body.length === 0) return done(null, undefined);

      const fault = isUtf8(body) ? findExcess(body) : NOT_UTF_8;
      if (fault) return done(new Refusal('invalid-request', fault));
      return parseJson(request, body.toString(), done);
    },
  );
}

/** Looks at the bytes, because parsing megabytes of brackets would hold the server for seconds. */
function findExcess(json: Buffer): string | undefined {
  let depth = 0;
  let values = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (byte === BACKSLASH) index++;
    else if (byte === QUOTE) isInString = !isInString;
    else if (isInString) continue;
    else if (byte === COMMA) values++;
    else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) depth--;
    else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) {
      depth++;
      if (depth > LIMITS.jsonDepth) return TOO_DEEP;
    }
  }
  return values > LIMITS.jsonValues ? TOO_MANY_VALUES : undefined;
}
