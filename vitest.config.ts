import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/**/*.test.ts', 'server/**/*.test.ts', 'app/src/{redux,services}/**/*.test.ts'],
    globalSetup: 'server/src/testing/template.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
