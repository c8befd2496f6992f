import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,scripts}/**/__tests__/**/*.test.ts'],
    globalSetup: 'server/src/__tests__/buildFirst.ts',
    setupFiles: 'core/src/__tests__/seed.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
