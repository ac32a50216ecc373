import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { expect } from '@playwright/test';

import { createAssignedAppointment } from '@/test/support/factories';

import { signInAs } from './phone';

/** From the Agenda. */
export async function openReportForm(page, appointmentTitle) {
  await page.getByText(appointmentTitle).click();
  await page.getByRole('button', { name: 'Fill report' }).click();
}

/** An appointment whose report form is open on a phone, with `fields` or else the default template. */
export async function startDraft(server, openPhone, fields) {
  const scenario = await createAssignedAppointment(server);
  if (fields !== undefined) {
    await scenario.manager.request(templatesApi.create, { body: { fields } });
  }
  const page = await signInAs(openPhone, scenario.employee);
  await openReportForm(page, scenario.appointment.title);
  return { ...scenario, page };
}

/** Draws with a real touch. Each point is a pair of fractions of the signing area's size. */
export async function drawStrokeIn(signingArea, ...points) {
  const page = signingArea.page();
  const area = await signingArea.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: area.x + x * area.width, y: area.y + y * area.height }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function drawStroke(page, ...points) {
  return drawStrokeIn(page.getByLabel('Signing area'), ...points);
}

export async function signReport(page) {
  await page.getByText('Tap to sign').click();
  await drawStroke(page, [0.1, 0.6], [0.3, 0.45], [0.5, 0.6], [0.9, 0.5]);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}

export async function takePhoto(page) {
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('dialog').getByText('1 of 5 photos')).toBeVisible();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}

/** Presses Submit and confirms. */
export async function pressSubmit(page) {
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}

/** Waits until the server has exactly one report, with all its photos, and returns it. */
export async function waitForReport(manager) {
  const listReports = async () => (await manager.request(reportsApi.list, { query: {} })).items;
  await expect.poll(listReports).toMatchObject([{ missingPhotos: [] }]);
  const [{ id }] = await listReports();
  return manager.request(reportsApi.get, { params: { id } });
}
