import { runTitleSchema } from '@kilopaw/rules';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { LIMITS } from '../config/limits';
import { datetimeSchema, idParamsSchema } from '../schemas/fields';
import { recordingSchema } from '../schemas/recording';
import {
  noContentSchema,
  problemSchema,
  runWithRouteSchema,
  runWithTotalsSchema,
} from '../schemas/replies';
import { problemOf } from '../services/refusal';
import { deleteRun, editRun, getRun, trimRun } from '../services/runs';
import { uploadRecording } from '../services/uploads';
import { runKeyOf } from './run-key';

export const runRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put('/runs/:id', {
    bodyLimit: LIMITS.recordingBodyBytes,
    schema: {
      operationId: 'putRun',
      summary: 'Store a recording, once for each run id and source',
      params: idParamsSchema,
      body: recordingSchema,
      response: { 200: runWithTotalsSchema, 409: problemSchema.extend(runWithTotalsSchema.shape) },
    },
    async handler(request, reply) {
      const upload = await uploadRecording(app.context, runKeyOf(request), request.body);
      if (!upload.isConflict) return upload.stored;
      return reply.code(409).send({ ...problemOf('already-stored'), ...upload.stored });
    },
  });

  app.get('/runs/:id', {
    schema: {
      operationId: 'getRun',
      summary: 'A run with its route',
      params: idParamsSchema,
      response: { 200: runWithRouteSchema },
    },
    handler: (request) => getRun(app.context, runKeyOf(request)),
  });

  app.patch('/runs/:id', {
    schema: {
      operationId: 'editRun',
      summary: 'Rename a run, or hide or show an import',
      params: idParamsSchema,
      body: z.strictObject({ title: runTitleSchema.optional(), hidden: z.boolean().optional() }),
      response: { 200: runWithTotalsSchema },
    },
    handler: (request) => editRun(app.context, runKeyOf(request), request.body),
  });

  app.post('/runs/:id/trim', {
    schema: {
      operationId: 'trimRun',
      summary: 'End a run earlier, for good',
      params: idParamsSchema,
      body: z.strictObject({ endedAt: datetimeSchema }),
      response: { 200: runWithTotalsSchema },
    },
    handler: (request) => trimRun(app.context, runKeyOf(request), request.body.endedAt),
  });

  app.delete('/runs/:id', {
    schema: {
      operationId: 'deleteRun',
      summary: 'Delete a run, even one that has not been uploaded yet',
      params: idParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler(request, reply) {
      await deleteRun(app.context, runKeyOf(request));
      return reply.code(204).send();
    },
  });
};
