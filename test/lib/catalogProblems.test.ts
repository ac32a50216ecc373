import { expect, test } from 'vitest';

import { listTranslationProblems, listUsageProblems } from '@/dev/scripts/catalogProblems';

const ENGLISH_MESSAGES = { photos: '{count, plural, one {# photo} other {# photos}} of {title}' };

test('a complete translation has no problem', () => {
  const photos = '{title}: {count, plural, one {# zdjęcie} few {# zdjęcia} other {# zdjęć}}';

  expect(listTranslationProblems('pl', { photos }, ENGLISH_MESSAGES)).toEqual([]);
});

test.each([
  ['is missing', undefined],
  ['is empty', ' '],
  ['is not valid ICU syntax', '{title}: {count'],
  ['differs from the English in the placeholders tytul, title', '{tytul}: {count}'],
  ['lacks the plural form "few"', '{title}: {count, plural, one {# zdjęcie} other {# zdjęć}}'],
])('a translation that %s is reported', (problem, photos) => {
  expect(listTranslationProblems('pl', { photos }, ENGLISH_MESSAGES)).toEqual([
    `pl: photos ${problem}`,
  ]);
});

test('a message that no file names is reported', () => {
  const problems = listUsageProblems(
    { codes: ['a.b'], sharedCodes: [] },
    { 'lib/phone/x.ts': "'a.bc'" },
  );

  expect(problems).toEqual(['a.b is unused']);
});

test("a phone's message in code that the console shares is reported", () => {
  const problems = listUsageProblems({ codes: ['a.b'], sharedCodes: [] }, { 'lib/x.ts': "'a.b'" });

  expect(problems).toEqual(['a.b is not a shared message, so lib/x.ts cannot use it']);
});
