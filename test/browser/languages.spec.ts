import { readFile } from 'node:fs/promises';

import { range } from 'es-toolkit';

import {
  createActivity,
  createAppointment,
  createCompany,
  createEmployee,
} from '@/test/support/factories';
import { removeIntlBeyondHermes } from '@/test/support/hermes';
import { extractPageTexts } from '@/test/support/pdf';
import { getTestInstant } from '@/test/support/testClock';

import { getButton, getField, submitForm } from './support/controls';
import { expect, test } from './support/fixtures';
import { setPreviewOption } from './support/phone';
import { drawStrokeIn, waitForReport } from './support/reportForm';

async function signInInPolish(openPhone, { credentials, installationId }) {
  const page = await openPhone({ locale: 'pl-PL' });
  await setPreviewOption(page, 'installationId', installationId);
  await page.context().addInitScript(removeIntlBeyondHermes);
  await page.goto('/sign-in');
  await submitForm(page, 'Zaloguj się', {
    'Nazwa użytkownika': credentials.username,
    Hasło: credentials.password,
  });
  return page;
}

test('a Polish crew files a signed report with no signal', async ({ server, openPhone }) => {
  const manager = await createCompany(server, { documentLanguage: 'pl' });
  const employee = await createEmployee(manager);
  await createAppointment(manager, [employee], { title: 'Przegląd kotła' });
  const page = await signInInPolish(openPhone, employee);
  await expect(page.getByRole('heading', { name: 'Dziś, 10 marca' })).toBeVisible();

  await getButton(page, 'Rozpocznij').click();
  await getButton(page, 'Protokół').click();
  await getField(page, 'Wykonane prace').fill('Wymieniono zawór');
  await page.context().setOffline(true);
  await getButton(page, 'Aparat').click();
  await getButton(page, 'Zrób zdjęcie').click();
  await expect(page.getByRole('dialog').getByText('1 z 5 zdjęć')).toBeVisible();
  await getButton(page, 'Gotowe').click();
  await page.getByText('Dotknij, aby podpisać').click();
  await drawStrokeIn(getField(page, 'Miejsce na podpis'), [0.1, 0.6], [0.5, 0.4], [0.9, 0.5]);
  await getButton(page, 'Gotowe').click();
  await getButton(page, 'Wyślij').click();
  await getButton(page, 'Wyślij protokół').click();
  await expect(page.getByText('W kolejce.')).toBeVisible();
  await page.context().setOffline(false);
  await waitForReport(manager);

  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Udostępnij PDF').click();
  const download = await pendingDownload;
  const [text] = await extractPageTexts(await readFile(await download.path()));
  expect(text).toMatch(/Protokół wykonania prac nr 1.*Wymieniono zawór/s);

  await getButton(page, 'Zakończ').click();
  await getButton(page.getByRole('dialog'), 'Zakończ').click();
  await expect(page.getByText('Zakończone', { exact: true })).toBeVisible();
});

test('Polish plurals are right without the plural rules of Intl', async ({ server, openPhone }) => {
  const manager = await createCompany(server);
  const employee = await createEmployee(manager);
  const page = await signInInPolish(openPhone, employee);
  const dueAt = getTestInstant({ hours: -24 });
  expect(await page.evaluate(() => String(Intl.PluralRules))).not.toContain('native code');

  for (const [addedCount, expectedText] of [
    [1, '1 zaległa pozycja'],
    [1, '2 zaległe pozycje'],
    [10, '12 zaległych pozycji'],
    [10, '22 zaległe pozycje'],
  ]) {
    await Promise.all(range(addedCount).map(() => createActivity(manager, [employee], { dueAt })));
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  }
});

test('the console in a German browser loads and shows only English', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server, { documentLanguage: 'de' });

  const page = await openConsole(manager, 'about:blank', { locale: 'de-DE' });
  const scriptResponses = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) {
      scriptResponses.push(response);
    }
  });

  await page.goto('/console/planner');

  await expect(page.getByText(/14 March 2027/)).toBeVisible();
  const scripts = await Promise.all(scriptResponses.map((response) => response.text()));
  const translations = scripts.flatMap(
    (script) => script.match(/["']common\.cancel["']:["']\w+/g) ?? [],
  );
  expect(translations).toEqual([expect.stringMatching(/Cancel$/)]);
});
