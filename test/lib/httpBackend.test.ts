import { randomUUID } from 'node:crypto';

import { reportsApi } from '@crewdocket/domain/api/reports';
import { expect, test } from 'vitest';

import { ConnectionError } from '@/services/backend';
import { createHttpBackend } from '@/services/implementations/httpBackend';

function downloadPdf(body, headers) {
  const backend = createHttpBackend('', {
    sendRequest: async () => new Response(body, { headers }),
  });
  return backend.request(reportsApi.getPdf, { params: { id: randomUUID() }, query: {} });
}

test('a download of the declared length is returned', async () => {
  const pdf = await downloadPdf('%PDF', {
    'content-type': 'application/pdf',
    'content-length': '4',
  });

  expect(await pdf.text()).toBe('%PDF');
});

test('a download shorter than its declared length is a connection error', async () => {
  const download = downloadPdf('%PDF', {
    'content-type': 'application/pdf',
    'content-length': '900',
  });

  await expect(download).rejects.toBeInstanceOf(ConnectionError);
});

test('an HTML page in place of a download is a connection error', async () => {
  const download = downloadPdf('<p>Hotel Wi-Fi</p>', { 'content-type': 'text/html' });

  await expect(download).rejects.toBeInstanceOf(ConnectionError);
});
