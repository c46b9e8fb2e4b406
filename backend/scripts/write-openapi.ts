import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { routes } from '../src/routes';

const OUTPUT_FILE = path.join(__dirname, '../../packages/api-client/openapi.json');

async function writeOpenApi(): Promise<void> {
  const app = Fastify();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kilopaw API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  await app.register(routes);
  await app.ready();
  await writeFile(OUTPUT_FILE, `${JSON.stringify(app.swagger(), null, 2)}\n`);
}

void writeOpenApi();
