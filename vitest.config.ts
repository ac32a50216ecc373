import { defineConfig } from 'vitest/config';

import { TEST_WORKER_COUNT } from './test/support/workerCount.ts';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['{domain/test,server/test,test}/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Generous, so that a slow machine does not fail a correct test.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Test files share no state, and reusing workers avoids importing the server for each file.
    isolate: false,
    maxWorkers: TEST_WORKER_COUNT,
  },
});
