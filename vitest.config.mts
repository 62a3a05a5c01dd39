import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': import.meta.dirname },
    extensions: ['.web.ts', '.ts', '.mjs', '.js', '.json'],
  },
  test: {
    include: ['tests/{domain,api,services,operations,package}/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
