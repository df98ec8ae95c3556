import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// Vitest runs the tests that need only Node (*.test.ts). Jest runs the screens (*.test.tsx).
export default defineConfig({
  test: {
    include: ['{domain,server,app,dev}/test/**/*.test.ts'],
    globals: true,
    // More workers could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    globalSetup: 'dev/src/testing/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
