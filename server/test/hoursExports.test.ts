import { hoursApi } from '@crewdocket/domain/api/hours';
import { LIMITS } from '@crewdocket/domain/limits';
import { zipObject } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import { expect, onTestFinished, test } from 'vitest';

import { lockTable, waitUntilBlocked } from '@/test/support/databaseLocks';
import { createAssignedAppointment } from '@/test/support/factories';
import { getYesterdayInstant, recordHours, startClock, YESTERDAY } from '@/test/support/hours';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const databaseUrl = server.config.DATABASE_URL;
const { manager, employee, appointment } = await createAssignedAppointment(server);
await recordHours(
  employee,
  appointment,
  getYesterdayInstant('08:00'),
  getYesterdayInstant('10:00'),
);

async function readFirstRow(file, sheetName) {
  const [titles, cells] = await readSheet(Buffer.from(await file.arrayBuffer()), sheetName);
  return zipObject(titles.map(String), cells);
}

test('the totals agree with the entries, although one changes during the export', async () => {
  // Only the entries are read with their projects, so the lock pauses the export after its totals.
  const connection = await lockTable(databaseUrl, 'projects');
  const download = manager.request(hoursApi.exportXlsx, { query: YESTERDAY });
  await waitUntilBlocked(databaseUrl, '%time_entries%');

  await connection.query(`update time_entries set stopped_at = stopped_at + '1 hour'; commit`);

  expect(await readFirstRow(await download, 'Totals')).toMatchObject({ 'Total minutes': 120 });
  expect(await readFirstRow(await download, 'Entries')).toMatchObject({ Minutes: 120 });
});

test('the CSV has a running entry, although its clock stops during the export', async () => {
  await startClock(employee, appointment, getYesterdayInstant('20:00'));
  const connection = await lockTable(databaseUrl, 'projects');
  const download = manager.request(hoursApi.exportCsv, { query: YESTERDAY });
  await waitUntilBlocked(databaseUrl, '%time_entries%');

  await connection.query(`
    update time_entries set stopped_at = started_at, state = 'counted' where stopped_at is null;
    commit`);

  expect(await (await download).text()).toContain('Clock still running');
});

test('a period with more entries than the limit is refused', async () => {
  const { xlsxTimeEntryCount } = LIMITS;
  onTestFinished(() => void Object.assign(LIMITS, { xlsxTimeEntryCount }));
  Object.assign(LIMITS, { xlsxTimeEntryCount: 0 });

  const download = manager.request(hoursApi.exportXlsx, { query: YESTERDAY });

  await expect(download).rejects.toThrow('Choose a shorter period');
});
