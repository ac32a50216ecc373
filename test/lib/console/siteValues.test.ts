import { BLANK_CLIENT } from '@crewdocket/domain/schemas/client';
import { expect, test } from 'vitest';

import { fillSiteValues, getSiteValues } from '@/lib/console/planner/siteValues';

const OAK_FARM = { ...BLANK_CLIENT, address: '12 Elm St', phone: '0123', lat: 51, lng: 1 };
const BLANK_VALUES = getSiteValues(BLANK_CLIENT);

function chooseClient(client, values, change = {}) {
  const defaults = { client, previousValues: BLANK_VALUES, protectedNames: [] };
  return fillSiteValues({ ...BLANK_VALUES, ...values }, { ...defaults, ...change });
}

test("the previous client's details are cleared", () => {
  const previousValues = getSiteValues(OAK_FARM);

  const values = chooseClient(BLANK_CLIENT, previousValues, { previousValues });

  expect(values).toEqual(BLANK_VALUES);
});

test('typed text stays where the client has no value', () => {
  expect(chooseClient(BLANK_CLIENT, { clientPhone: '0456' }).clientPhone).toBe('0456');
});

test('a replaced address takes its coordinates with it', () => {
  const client = { ...OAK_FARM, lat: null, lng: null };

  const values = chooseClient(client, { address: '9 Dock Rd', coordinates: '48, 2' });

  expect(values).toMatchObject({ address: '12 Elm St', coordinates: '' });
});

test("a protected address does not get the client's coordinates", () => {
  const values = chooseClient(OAK_FARM, { address: '9 Dock Rd' }, { protectedNames: ['address'] });

  expect(values).toEqual({ address: '9 Dock Rd', clientPhone: '0123', coordinates: '' });
});
