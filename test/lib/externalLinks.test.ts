import { describe, expect, test } from 'vitest';

import { buildMapUrl, findDefaultMapApp } from '@/lib/phone/agenda/externalLinks';

describe('buildMapUrl', () => {
  const address = 'Flat #2 & 3, Rue Léon';
  const encodedAddress = 'Flat%20%232%20%26%203%2C%20Rue%20L%C3%A9on';

  test.each([
    ['apple', `maps://?daddr=${encodedAddress}`],
    ['google', `https://www.google.com/maps/dir/?api=1&destination=${encodedAddress}`],
    ['waze', `waze://?q=${encodedAddress}&navigate=yes`],
    ['system', `geo:0,0?q=${encodedAddress}`],
  ])('encodes the address for %s', (app, expectedUrl) => {
    expect(buildMapUrl(app, { address, lat: null, lng: null })).toBe(expectedUrl);
  });

  test.each([
    ['apple', 'maps://?daddr=51.477900,0.000000'],
    ['google', 'https://www.google.com/maps/dir/?api=1&destination=51.477900,0.000000'],
    ['waze', 'waze://?ll=51.477900,0.000000&navigate=yes'],
    ['system', 'geo:51.477900,0.000000?q=51.477900,0.000000'],
  ])('prefers coordinates for %s, also at longitude 0', (app, expectedUrl) => {
    expect(buildMapUrl(app, { address, lat: 51.4779, lng: 0 })).toBe(expectedUrl);
  });
});

describe('findDefaultMapApp', () => {
  test('returns the preferred app', () => {
    expect(findDefaultMapApp(['apple', 'waze'], 'waze')).toBe('waze');
  });

  test('ignores a preferred app that was uninstalled', () => {
    expect(findDefaultMapApp(['apple', 'google'], 'waze')).toBeUndefined();
  });

  test('returns the only installed app', () => {
    expect(findDefaultMapApp(['apple'], null)).toBe('apple');
  });
});
