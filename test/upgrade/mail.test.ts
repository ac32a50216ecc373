import { reportsApi } from '@crewdocket/domain/api/reports';
import { expect, test } from 'vitest';

import { signInAsManager, startUpgradedServer } from './support/release110';

const MAIL_FIRST_REPORTS = `
  insert into public.changes
    (company_id, record_type, record_id, action, details, actor_id, actor_name, changed_at)
  select company_id, 'report', id, 'mailed', '{}', author_id, author_name, received_at
  from public.reports where number = 1`;

test('the reports that were mailed show as sent, and no other has mail', async () => {
  const manager = await signInAsManager(await startUpgradedServer(MAIL_FIRST_REPORTS));

  const { items } = await manager.request(reportsApi.list, { query: { limit: 200 } });

  const mailedReports = items.filter(({ mailStatus }) => mailStatus !== null);
  expect(mailedReports).toMatchObject([{ number: 1, mailStatus: 'sent' }]);
});
