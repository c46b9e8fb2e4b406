import { defineConfig } from 'vitest/config';

// Everything that runs without React Native. Screens and device adapters run under Jest.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    globals: true,
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', 'device/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
