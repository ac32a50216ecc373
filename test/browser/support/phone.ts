import { expect } from '@playwright/test';

import { PREVIEW_KEYS } from '@/dev/phone/previewKeys';

/** `name` is a key of `PREVIEW_KEYS`. */
export function setPreviewOption(page, name, value) {
  return page.evaluate((entry) => localStorage.setItem(...entry), [PREVIEW_KEYS[name], value]);
}

/** From Welcome. Without an `installationId`, the preview keeps the one of the demo devices. */
export async function submitSignIn(page, { credentials, installationId }) {
  if (installationId !== undefined) {
    await setPreviewOption(page, 'installationId', installationId);
  }
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Username').fill(credentials.username);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Waits until the Agenda is open and the phone has what it needs to go offline. */
async function waitForFirstSync(page) {
  await expect(page.getByRole('heading', { name: 'Agenda', level: 1 })).toBeVisible();
  await page.waitForFunction(() =>
    ['replica.index', 'cache.announcedAlertIds'].every((suffix) =>
      Object.keys(localStorage).some((key) => key.endsWith(suffix)),
    ),
  );
}

/** Opens a new phone and signs in as an approved `employee`. Returns the page, on the Agenda. */
export async function signInAs(openPhone, employee, contextOptions = {}) {
  const page = await openPhone(contextOptions);
  await submitSignIn(page, employee);
  await waitForFirstSync(page);
  return page;
}

export async function chooseFromMenu(page, label) {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('navigation').getByRole('button', { name: label }).click();
}
