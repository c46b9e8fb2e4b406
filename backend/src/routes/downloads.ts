import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { LIMITS } from '../config/limits';
import { idParamsSchema } from '../schemas/fields';
import { fileSchema } from '../schemas/replies';
import { callerOf } from '../server/authentication';
import { exportAccount, exportRun, type Download } from '../services/exports';
import { runKeyOf } from './run-key';

const GPX = 'application/gpx+xml';
const ZIP = 'application/zip';

export const downloadRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/runs/:id/gpx', {
    schema: {
      operationId: 'downloadGpx',
      summary: 'A run as GPX 1.1, with one segment for each stretch',
      params: idParamsSchema,
      response: { 200: { content: { [GPX]: { schema: fileSchema } } } },
    },
    handler: async (request, reply) =>
      sendFile(reply, GPX, await exportRun(app.context, runKeyOf(request))),
  });

  app.get('/me/export', {
    compress: false,
    config: { requestsPerMinute: LIMITS.exportsPerMinute },
    schema: {
      operationId: 'downloadExport',
      summary: 'The whole account as a zip of JSON and GPX',
      response: { 200: { content: { [ZIP]: { schema: fileSchema } } } },
    },
    handler: async (request, reply) =>
      sendFile(reply, ZIP, await exportAccount(app.context, callerOf(request).userId)),
  });
};

function sendFile(reply: FastifyReply, type: string, file: Download): FastifyReply {
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${file.name}"`)
    .send(file.content);
}
