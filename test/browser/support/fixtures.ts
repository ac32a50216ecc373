import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { TEST_START } from '@/test/support/testClock';
import { startTestServer } from '@/test/support/testServer';

const CONSOLE_OPTIONS = { viewport: { width: 1440, height: 900 } };
const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };

export const test = baseTest.extend({
  // Two instances on one database: one serves the release console, the other the phone preview.
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer({ webDirectory: path.resolve('dist') });
      const phoneInstance = await server.startInstance({ webDirectory: path.resolve('dev/dist') });
      await provide({ ...server, phoneUrl: phoneInstance.url });
      await server.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, provide) => {
    workerServer.clock.setTime(TEST_START);
    await provide(workerServer);
  },

  /** Opens a blank page in a new profile on the server's clock. Uncaught errors fail the test. */
  createPage: async ({ browser, server }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (event) => uncaughtErrors.push(event.error().stack));
      await context.clock.install({ time: server.clock.getTime() });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  /** Opens the release console at `url`, signed in as `manager` unless that is null. */
  openConsole: async ({ createPage, server }, provide) => {
    await provide(async (manager, url = '/console', contextOptions = {}) => {
      const page = await createPage({ ...CONSOLE_OPTIONS, baseURL: server.url, ...contextOptions });
      if (manager !== null) {
        const data = { ...manager.credentials, client: 'console' };
        await page.request.post('/api/auth/login', { data, failOnStatusCode: true });
      }
      await page.goto(url);
      return page;
    });
  },

  /** Opens a freshly installed phone app. */
  openPhone: async ({ createPage, server }, provide) => {
    await provide(async (contextOptions = {}) => {
      const page = await createPage({
        ...PHONE_OPTIONS,
        baseURL: server.phoneUrl,
        ...contextOptions,
      });
      await page.goto('/');
      return page;
    });
  },
});

export { expect };
