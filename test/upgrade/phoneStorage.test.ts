import { sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildVisibleAgenda, buildVisibleAlerts } from '@/lib/phone/agenda/overlay';
import { hasUnreadableRecords } from '@/lib/phone/replica/replica';
import { findReport } from '@/lib/phone/reports/reportRecords';
import { dropRequest } from '@/test/lib/phone/support/networkFaults';
import { fillDraft } from '@/test/lib/phone/support/scenarios';
import { TestClock } from '@/test/support/testClock';

import phoneStorage from './fixtures/1.1.0/phoneStorage.json';
import phoneView from './fixtures/1.1.0/phoneView.json';
import { createUpgradedPhone } from './support/release110';

describe.for([1, 2])('storage of release 1.1.0, at offline launch %i', (launchCount) => {
  let phone;

  beforeEach(async () => {
    phone = createUpgradedPhone({ clock: new TestClock() });
    phone.sendRequest = dropRequest;
    for (let index = 0; index < launchCount; index += 1) {
      await phone.launch();
    }
  });

  test('keeps the session', () => {
    expect(phone.sessionStatus).toBe('signedIn');
  });

  test('keeps the agenda, with the queued actions applied', () => {
    expect(buildVisibleAgenda(phone.state, phone.engine.userId)).toMatchObject(phoneView.agenda);
  });

  test('keeps the alerts', () => {
    const alerts = buildVisibleAlerts(phone.state, phone.engine.userId);

    expect(sortBy(alerts, ['id'])).toMatchObject(sortBy(phoneView.alerts, ['id']));
  });

  test('keeps the drafts and queued reports', () => {
    const expectedReports = sortBy(phoneView.reports, ['localId']);

    expect(sortBy(phone.state.reports, ['localId'])).toMatchObject(expectedReports);
  });

  test('keeps the template version of every report', () => {
    const expectedIds = new Set(phoneView.reports.map(({ templateId }) => templateId));

    expect(new Set(phone.state.templates.map(({ id }) => id))).toEqual(expectedIds);
  });

  test('keeps the photos', () => {
    expect([...phone.photoFiles.files.keys()]).toEqual(Object.keys(phoneStorage.photos));
  });

  test('keeps the list of received reports', () => {
    const expectedReports = sortBy(phoneView.receivedReports, ['id']);

    expect(sortBy(phone.state.replica.records.reports, ['id'])).toMatchObject(expectedReports);
  });

  test('can read every downloaded record, and knows which days they cover', () => {
    expect(hasUnreadableRecords(phone.state.replica)).toBe(false);
    expect(phone.state.replica.coverage).not.toBeNull();
  });

  test('starts a report on the current template', async () => {
    const { appointments } = buildVisibleAgenda(phone.state, phone.engine.userId);

    const localId = await fillDraft(phone, appointments.at(-1));

    expect(findReport(phone.engine, localId)).toMatchObject({ templateVersion: 2 });
  });

  test('keeps the settings', () => {
    expect(phone.state.settings).toMatchObject(phoneView.settings);
  });
});

test('a phone with no room for two copies keeps its agenda through the update', async () => {
  const phone = createUpgradedPhone({ clock: new TestClock() });
  // Enough for the fields that records have gained since.
  phone.storage.capacity = phone.storage.getUsedLength() * 1.3;

  await phone.launch();

  expect(buildVisibleAgenda(phone.state, phone.engine.userId)).toMatchObject(phoneView.agenda);
});

describe('English that release 1.1.0 stored', () => {
  let phone;

  /** Returns the key and the value of the first report, as that release wrote them. */
  function findStoredReport() {
    const [key, entry] = [...phone.storage.entries].find(([name]) =>
      name.includes('record.report.'),
    );
    return { key, report: JSON.parse(entry).data };
  }

  function storeEntry(key, data) {
    phone.storage.entries.set(key, JSON.stringify({ format: 1, data }));
  }

  beforeEach(() => {
    phone = createUpgradedPhone({ clock: new TestClock() });
  });

  test('is still shown as a notice', async () => {
    const message = 'The office deleted “Gutters”, so your draft report was removed.';
    storeEntry(findStoredReport().key.replace(/record\.report\..*/, 'cache.notices'), [
      { id: 'a', message },
    ]);

    await phone.launch();

    expect(phone.noticeTexts).toEqual([message]);
  });

  test('is kept as the problem of a refused report', async () => {
    const { key, report } = findStoredReport();
    const problem = { message: 'Enter a number', fields: { pressure: 'Enter a number' } };
    storeEntry(key, { ...report, status: 'needs_attention', problem });

    await phone.launch();

    expect(findReport(phone.engine, report.localId).problem).toEqual(problem);
  });
});
