import { expect, test } from 'vitest';

import { fillSiteText, listKnownSites, resolveSite } from '@/lib/phone/agenda/sites';

const SITE = {
  clientId: 'client',
  clientName: 'Oak Farm',
  clientPhone: '01632 960342',
  address: 'Pluckley Road',
  lat: 51.15,
  lng: 0.7,
};

test('the spellings of one site are suggested once, with its client', () => {
  const linked = { ...SITE, client: 'Oak Farm' };
  const typed = { ...SITE, clientId: null, client: 'OAK FARM' };

  expect(listKnownSites([linked, typed])).toEqual([SITE]);
});

test('a suggestion keeps an address that was typed', () => {
  const typed = { clientName: 'oak', clientPhone: '', address: 'The barn' };

  expect(fillSiteText(typed, SITE)).toEqual({
    clientName: 'Oak Farm',
    clientPhone: '01632 960342',
    address: 'The barn',
  });
});

test("another address drops the suggestion's coordinates", () => {
  const site = resolveSite({ ...SITE, address: 'The barn' }, SITE);

  expect(site).toMatchObject({ clientId: 'client', lat: null, lng: null });
});

test("another name drops the suggestion's client", () => {
  expect(resolveSite({ ...SITE, clientName: 'Ash Farm' }, SITE).clientId).toBeNull();
});
