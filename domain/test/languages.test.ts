import { describe, expect, test } from 'vitest';

import { createFormatter } from '../src/format';
import { TRANSLATORS } from '../src/i18n/catalogs';
import { findLanguage } from '../src/i18n/languages';
import { createMessage } from '../src/i18n/message';

const INSTANT = '2027-01-09T14:30:00Z';

function createUtcFormatter(language, locale) {
  return createFormatter({ translator: TRANSLATORS[language], locale, timeZone: 'UTC' });
}

test.each([
  [['pt-BR'], 'pt'],
  [['uk-UA', 'pl-PL', 'en-US'], 'pl'],
  [['de-AT-u-fw-mon'], 'de'],
  [['ja-JP'], undefined],
])('the language for %j is %s', (locales, expected) => {
  expect(findLanguage(locales)).toBe(expected);
});

describe('a formatter', () => {
  test.each([
    ['pt', 'pt-PT', '9 de janeiro de 2027'],
    ['de', 'de-AT', '9. Jänner 2027'],
    ['pl', 'en-US', '9 stycznia 2027'],
    ['en', 'pt-BR', '9 January 2027'],
    ['en', 'es-PA', 'January 9, 2027'],
    ['en', 'fa-IR', 'January 9, 2027'],
    ['en', 'th-TH', '9 January 2027'],
  ])('in "%s" writes a date for a reader in %s as %s', (language, locale, expected) => {
    expect(createUtcFormatter(language, locale).formatInstant(INSTANT, 'dateLong')).toBe(expected);
  });

  test.each([
    ['en', 'ja-JP', /^14:30$/],
    ['en', 'hi-IN', /^0?2:30\spm$/],
    ['pl', 'en-GB', /^14:30$/],
  ])('in "%s" keeps the clock of %s', (language, locale, expected) => {
    expect(createUtcFormatter(language, locale).formatInstant(INSTANT, 'time')).toMatch(expected);
  });

  test.each([
    ['de-DE', '1,5'],
    ['ar-EG', '1.5'],
  ])('in English writes a number for a reader in %s as %s', (locale, expected) => {
    expect(createUtcFormatter('en', locale).formatNumber(1.5)).toBe(expected);
  });
});

describe('a stored message', () => {
  const { renderMessage } = TRANSLATORS.de;

  test('is translated together with the messages in it', () => {
    const reason = createMessage('error.conflict');
    const notice = createMessage('notice.startUndone', { title: 'Gutters', reason });

    expect(renderMessage(JSON.parse(JSON.stringify(notice)))).toBe(
      'Der Start von „Gutters“ wurde zurückgenommen. Das ist nicht mehr möglich.',
    );
  });

  test("does not take a firm's text for a pattern", () => {
    const title = "<b>{count} # O'Brien";

    expect(renderMessage(createMessage('status.travelTo', { title }))).toBe(`Fahrt: ${title}`);
  });

  test.each([
    ['an unknown code', { code: 'notice.fromNewerRelease' }],
    ['a missing parameter', { code: 'notice.itemGone' }],
    ['an unreadable parameter', { code: 'notice.itemGone', params: { title: [] } }],
  ])('with %s is a general error', (_description, message) => {
    expect(renderMessage(message)).toBe(renderMessage(createMessage('error.unknown')));
  });
});
