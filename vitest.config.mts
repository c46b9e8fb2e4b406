import { defineConfig } from 'vitest/config';

// Everything that runs without React Native. Screens and device adapters run under Jest.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    globals: true,
    silent: 'passed-only',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'logic',
          include: ['**/*.test.ts'],
          exclude: ['**/node_modules/**', 'device/**', 'test/prebuild/**'],
          setupFiles: ['test/setup/phones.ts', 'test/setup/query.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'prebuild',
          include: ['test/prebuild/*.test.ts'],
          globalSetup: 'test/setup/prebuild.ts',
        },
      },
    ],
  },
});
