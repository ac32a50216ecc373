import { DELETED_USER_NAME } from '@crewdocket/domain/schemas/account';
import { expect, test } from 'vitest';

import { listColleagueNames } from '@/lib/phone/agenda/assignees';
import { createPhoneFormatter } from '@/lib/phone/language';

test.each([
  ['nl-NL', 1.125, 'Enter at most 1,125 bar'],
  ['es-MX', 1.125, 'El máximo es 1.125 bar'],
  ['es-ES', 1.125, 'El máximo es 1,125 bar'],
  ['en-GB', 2100, 'Enter at most 2100 bar'],
])('a phone in %s writes the limit %d as it would be typed', (locale, max, expected) => {
  const { formatMessage } = createPhoneFormatter('system', [locale]);

  expect(formatMessage('validation.maxValue', { max, unit: ' bar' })).toBe(expected);
});

test("a colleague's deleted account is named in the phone's language", () => {
  const assignees = [
    { userId: 'self', displayName: 'Luca Bell' },
    { userId: 'active', displayName: 'Ewa Nowak' },
    { userId: 'deleted', displayName: DELETED_USER_NAME },
  ];

  const names = listColleagueNames({ assignees }, 'self', createPhoneFormatter('pl', ['pl-PL']));

  expect(names).toEqual(['Ewa Nowak', 'Usunięte konto']);
});
