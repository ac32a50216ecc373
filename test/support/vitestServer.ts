import { afterAll, beforeEach } from 'vitest';

import { TEST_START } from './testClock';
import { startTestServer } from './testServer';

/** One server for the calling test file. Tests stay independent by creating their own company. */
export async function setUpTestServer() {
  const server = await startTestServer();
  beforeEach(() => server.clock.setTime(TEST_START));
  afterAll(() => server.stop());
  return server;
}
