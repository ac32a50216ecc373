import { noop } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { retryPhotos } from '@/lib/phone/outbox/sendPhotos';
import { describePhoto } from '@/test/support/photos';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  dropRequest,
  dropResponse,
  interceptRequests,
  PHOTO_REQUEST,
  respondWithError,
} from './support/networkFaults';
import {
  createPhoneScenario,
  createPhotos,
  getServerAppointment,
  listServerReports,
  queueReport,
} from './support/scenarios';

const server = await setUpTestServer();

async function queueReportWithPhotos(photos) {
  const scenario = await createPhoneScenario(server);
  return {
    ...scenario,
    localId: await queueReport(scenario.phone, scenario.appointment, { photos }),
  };
}

test('a photo is stored once when its response is lost', async () => {
  const { manager, phone } = await queueReportWithPhotos(await createPhotos(1));
  phone.sendRequest = interceptRequests(
    PHOTO_REQUEST,
    vi.fn(fetch).mockImplementationOnce(dropResponse),
  );

  await phone.engine.sync();
  await phone.engine.sync();

  const [report] = await listServerReports(manager);
  expect(report.photoUrls).toHaveLength(1);
  expect(phone.state.reports).toMatchObject([{ status: 'submitted' }]);
});

test('after the link drops at photo 2 of 5, the next sync sends only the other three', async () => {
  const { manager, phone } = await queueReportWithPhotos(await createPhotos(5));
  const uploadTwo = vi.fn(dropRequest).mockImplementationOnce(fetch).mockImplementationOnce(fetch);
  phone.sendRequest = interceptRequests(PHOTO_REQUEST, uploadTwo);
  await phone.engine.sync();
  expect(phone.state.reports).toMatchObject([{ status: 'sending' }]);

  const uploadPhoto = vi.fn(fetch);
  phone.sendRequest = interceptRequests(PHOTO_REQUEST, uploadPhoto);
  await phone.launch();
  await phone.engine.sync();

  expect(uploadPhoto).toHaveBeenCalledTimes(3);
  expect(await listServerReports(manager)).toMatchObject([{ missingPhotos: [] }]);
});

test('a refused photo needs attention and blocks no other photo', async () => {
  const corruptPhoto = describePhoto(Buffer.from('not a JPEG'));
  const { phone } = await queueReportWithPhotos([corruptPhoto, ...(await createPhotos(2))]);

  await phone.engine.sync();

  const failedPhotos = [corruptPhoto.hash];
  expect(phone.state.reports).toMatchObject([
    { status: 'needs_attention', failedPhotos, receipt: { missingPhotos: failedPhotos } },
  ]);
});

test('a failed photo can be retried', async () => {
  const [photo] = await createPhotos(1);
  const { manager, phone, localId } = await queueReportWithPhotos([photo]);
  phone.photoFiles.files.clear();
  await phone.engine.sync();

  phone.photoFiles.writePhoto(phone.engine.userId, photo);
  await retryPhotos(phone.engine, localId);
  await phone.engine.sync();

  expect(await listServerReports(manager)).toMatchObject([{ missingPhotos: [] }]);
});

test('a stalled upload does not delay Mark done', async () => {
  const { manager, appointment, phone } = await queueReportWithPhotos(await createPhotos(1));
  const { backend, ...services } = phone.createServices();
  const request = (endpoint, ...rest) =>
    endpoint.upload ? new Promise(noop) : backend.request(endpoint, ...rest);
  await phone.launch({ ...services, backend: { request } });
  await phone.engine.sync({ waitForPhotos: false });

  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);
  await phone.engine.sync({ waitForPhotos: false });

  expect(await getServerAppointment(manager, appointment)).toMatchObject({ status: 'done' });
});

test('no photo is uploaded while the licence is expired', async () => {
  const { phone } = await queueReportWithPhotos(await createPhotos(1));
  phone.sendRequest = interceptRequests(PHOTO_REQUEST, dropRequest);
  await phone.engine.sync();
  const refuse = vi.fn(respondWithError('licence_expired'));
  phone.sendRequest = interceptRequests(/photos|digests/, refuse);
  await phone.engine.sync();
  refuse.mockClear();

  await phone.engine.sync();

  expect(refuse).toHaveBeenCalledExactlyOnceWith(
    expect.stringMatching(/digests/),
    expect.anything(),
  );
});
