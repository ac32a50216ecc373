import { expect, test } from 'vitest';

import { createUpgradedPhone, startUpgradedServer } from './support/release110';

test("a stored unread alert names its appointment's client", async () => {
  const phone = createUpgradedPhone(await startUpgradedServer());
  await phone.launch();

  await phone.engine.sync();

  const { alerts } = phone.state.replica.records;
  expect(alerts.map(({ client }) => client)).toContain('Café O’Brien');
});
