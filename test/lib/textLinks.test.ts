import { expect, test } from 'vitest';

import { splitAtLinks } from '@/lib/phone/agenda/textLinks';

function listTargets(text, country = 'GB') {
  return splitAtLinks(text, country).flatMap(({ url, dialString }) => url ?? dialString ?? []);
}

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['Manual (www.example.com/x)', ['http://www.example.com/x']],
  ['Mail ann@example.com', ['mailto:ann@example.com']],
  ['https://example.com/01632960001', ['https://example.com/01632960001']],
  ['Ring Ann on 01632 960001.', ['+441632960001']],
  ['01632 960001, 07700 900123', ['+441632960001', '+447700900123']],
  ['Owner: +33 6 39 98 12 34', ['+33639981234']],
])('"%s" links to %j', (text, expectedTargets) => {
  expect(listTargets(text)).toEqual(expectedTargets);
});

test.each([
  ['Gate code 447123, part 0020 1438, order 4471234', 'GB'],
  ['Last service 05.03.2026, next 2027-03-10 14:00', 'DE'],
  ['javascript:alert(1) file:///etc/hosts intent://scan', 'GB'],
])('"%s" has no link', (text, country) => {
  expect(listTargets(text, country)).toEqual([]);
});

test('the segments add up to the text', () => {
  const text = '🔧 Ring 01632 960001; or\nwww.example.com, today';

  const texts = splitAtLinks(text, 'GB').map((segment) => segment.text);

  expect(texts).toEqual(['🔧 Ring ', '01632 960001', '; or\n', 'www.example.com', ', today']);
});
