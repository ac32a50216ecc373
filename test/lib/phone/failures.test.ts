import { noop, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { describeError } from '@/lib/errorMessages';
import { formatErrorLog, logError } from '@/lib/phone/errorLog';
import { findSendError } from '@/lib/phone/outbox/sendErrors';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  dropRequest,
  interceptRequests,
  PHOTO_REQUEST,
  REPORT_REQUEST,
  respondWithError,
} from './support/networkFaults';
import { createPhoneScenario, createPhotos, queueReport } from './support/scenarios';
import { TestPhone } from './support/testPhone';

const server = await setUpTestServer();

function respondWithPage(status) {
  return async () => new Response('<html></html>', { status });
}

async function syncQueuedReport(sendRequest) {
  const { appointment, phone } = await createPhoneScenario(server);
  await queueReport(phone, appointment, { photos: await createPhotos(1) });
  phone.sendRequest = sendRequest;
  await phone.engine.sync().catch(noop);
  return phone;
}

test.for([
  ['no link', dropRequest],
  ["a captive portal's page", respondWithPage(200)],
  ["a captive portal's 511", respondWithPage(511)],
])('%s counts as offline', async ([, sendRequest]) => {
  const phone = await syncQueuedReport(sendRequest);

  expect(phone.state).toMatchObject({ connection: 'offline', syncError: undefined });
});

test.for([
  ["the server's 500", respondWithError('internal_error'), 'went wrong on the server'],
  ["a proxy's 502", respondWithPage(502), 'error 502'],
])('%s is named, and does not count as offline', async ([, sendRequest, expectedText]) => {
  const phone = await syncQueuedReport(sendRequest);

  expect(phone.state.connection).not.toBe('offline');
  expect(describeError(phone.state.syncError)).toContain(expectedText);
});

describe.for([
  ['report', REPORT_REQUEST],
  ['photo', PHOTO_REQUEST],
])("a proxy's 413 for a %s", ([, pattern]) => {
  test('is named', async () => {
    const phone = await syncQueuedReport(interceptRequests(pattern, respondWithPage(413)));

    expect(describeError(findSendError(phone.state))).toContain('error 413');
  });

  test('ends with the delivery once the limit is raised', async () => {
    const phone = await syncQueuedReport(interceptRequests(pattern, respondWithPage(413)));

    phone.sendRequest = fetch;
    await phone.engine.sync();

    expect(findSendError(phone.state)).toBeUndefined();
    expect(phone.state.reports).toMatchObject([{ status: 'submitted' }]);
  });
});

describe('the error log', () => {
  test('survives a restart, and lists a repeated failure once', async () => {
    const phone = await syncQueuedReport(respondWithPage(502));
    await phone.engine.sync().catch(noop);

    await phone.launch();

    const log = await formatErrorLog(phone.engine.services);
    expect(log.match(/Sync: .*GET \/me\/device with status 502/g)).toHaveLength(1);
  });

  test('does not quote a message, which can hold an answer or a token', async () => {
    const phone = await syncQueuedReport(respondWithError('internal_error', { message: 'secret' }));
    const { services } = phone.engine;

    logError(services, 'Parse', new SyntaxError('Unexpected token in "secret"'));
    logError(services, 'Parse', 'secret');

    expect(await formatErrorLog(services)).toContain('errors logged: 3');
    expect(await formatErrorLog(services)).not.toContain('secret');
  });

  test('keeps the newest 100 entries', async () => {
    const services = new TestPhone(server).createServices();

    range(101).forEach((index) => logError(services, `Step ${index}`, new Error()));

    const [, ...lines] = (await formatErrorLog(services)).split('\n');
    expect(lines).toHaveLength(100);
    expect(lines[0]).toContain('Step 1:');
  });
});
