import { findPhoneNumbers, removeDialPrefix } from '@crewdocket/domain/rules/phoneNumbers';
import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { describe, expect, test } from 'vitest';

function listDialStrings(text, country) {
  return findPhoneNumbers(text, country).map(({ dialString }) => dialString);
}

describe('findPhoneNumbers', () => {
  test.each([
    ['030 / 1234567', 'DE', '+49301234567'],
    ['0171–555 0123', 'DE', '+491715550123'],
    ['030 1234567 (24h)', 'DE', '+49301234567'],
    ['Flat 2: 0171 5550123', 'DE', '+491715550123'],
    ['+ 49 171 5550123', 'DE', '+491715550123'],
    ['0171 5550123 8-17 Uhr', 'DE', '+491715550123'],
    ['0171 5550123 2. OG', 'DE', '+491715550123'],
    ['0171 5550123 (2)', 'DE', '+491715550123'],
    ['0049 (0) 6221 / 123456', 'DE', '+496221123456'],
    ['030/1234/567', 'DE', '+49301234567'],
    ['Flat 2 01632 960342', 'GB', '+441632960342'],
    ['01233 555 010', 'GB', '+441233555010'],
    ['+39 02-1234.5678', 'GB', '+390212345678'],
    ['+44 (0)20 7946 0000', 'GB', '+442079460000'],
    ['(+44) 20 7946 0000', 'FR', '+442079460000'],
    ['(020) 7946 0000 ext. 12', 'GB', '+442079460000'],
    ['1632960342', 'GB', '+441632960342'],
    ['02/1234567', 'IT', '+39021234567'],
    ['01.63.29.60.34', 'FR', '+33163296034'],
    ['1 (212) 555-0123x12', 'US', '+12125550123'],
    ['Cell # 212-555-0123', 'US', '+12125550123'],
  ])('reads "%s" in %s as %s alone', (text, country, expected) => {
    expect(listDialStrings(text, country)).toEqual([expected]);
  });

  test.each([' ', ', ', '; ', ' / ', '/', ' - ', ' or ', '\n'])(
    'keeps two numbers apart that are joined by %j',
    (separator) => {
      const dialStrings = listDialStrings(`030 1234567${separator}0171 5550123`, 'DE');

      expect(dialStrings).toEqual(['+49301234567', '+491715550123']);
    },
  );

  test.each([
    ['555-0123', 'US', ['5550123']],
    ['01233 555 010', 'FR', ['01233555010']],
    ['07700 900123 / 07700 900456', '', ['07700900123', '07700900456']],
    ['030 123456 / 654321', 'DE', ['+4930123456', '654321']],
  ])('dials as typed what the plan does not know in "%s" (%s)', (text, country, expected) => {
    expect(listDialStrings(text, country)).toEqual(expected);
  });

  test('returns each number as it was typed', () => {
    const phoneNumbers = findPhoneNumbers('Ann: 07700 900123 / (020) 7946-0000 (office)', 'GB');

    expect(phoneNumbers.map(({ text }) => text)).toEqual(['07700 900123', '(020) 7946-0000']);
  });

  test.each(['', 'Ask at reception', 'Flat 2'])('finds nothing in "%s"', (text) => {
    expect(findPhoneNumbers(text, 'GB')).toEqual([]);
  });
});

test.each([
  ['+44 1632 960342', 'GB', '1632 960342'],
  ['+44 (0)1632 960342', 'FR', '1632 960342'],
  ['0044 1632 960342', 'GB', '1632 960342'],
  ['(01632) 96', 'GB', '1632 96'],
  ['1-212-555-0123', 'US', '212-555-0123'],
  ['2027-03-10', 'GB', '2027-03-10'],
])('removeDialPrefix turns "%s" in %s into "%s"', (query, country, expected) => {
  expect(removeDialPrefix(query, country)).toBe(expected);
});

test.each([
  ["O'Brien", 'O’Brien'],
  ['obrien', 'O’Brien'],
  ['Smith-Jones', 'Smith–Jones'],
  ['01632 960342', '+44 1632 960342'],
])('in the console, "%s" and "%s" find each other', (first, second) => {
  expect([matchesSearch(first, second), matchesSearch(second, first)]).toEqual([true, true]);
});
