import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './openapi.json',
  // Cleaning deletes the folder, which a running Metro never finds again.
  output: { path: 'src/generated', entryFile: false, clean: false },
  parser: {
    filters: { orphans: false, operations: { exclude: ['GET /auth/authorize', 'GET /health'] } },
  },
  plugins: [
    '@hey-api/client-fetch',
    '@hey-api/typescript',
    { name: 'zod', requests: false },
    { name: '@hey-api/sdk', client: false, validator: { response: 'zod' } },
  ],
});
