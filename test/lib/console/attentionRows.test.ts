import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listAttentionRows } from '@/lib/console/dashboard/attentionRows';

function buildItems(tone, itemCount) {
  return range(itemCount).map((index) => ({ id: String(index), tone }));
}

function listCollapsedTones(itemsByKind) {
  return listAttentionRows(itemsByKind)
    .filter(({ isCollapsible }) => !isCollapsible)
    .map(({ item }) => item.tone);
}

test('the most urgent row comes first', () => {
  const tones = listCollapsedTones({
    requests: buildItems('info', 1),
    mail: buildItems('danger', 1),
  });

  expect(tones).toEqual(['danger', 'info']);
});

test('the collapsed list has three rows of a kind', () => {
  expect(listCollapsedTones({ mail: buildItems('danger', 5) })).toHaveLength(3);
});

test('rows that only inform fill the collapsed list up to six', () => {
  const tones = listCollapsedTones({
    mail: buildItems('danger', 2),
    flagged: buildItems('warning', 3),
    requests: buildItems('info', 3),
  });

  expect(tones).toEqual(['danger', 'danger', 'warning', 'warning', 'warning', 'info']);
});

test('urgent rows of several kinds stay beyond six', () => {
  const tones = listCollapsedTones({
    mail: buildItems('danger', 3),
    flagged: buildItems('warning', 3),
    devices: buildItems('warning', 1),
  });

  expect(tones).toHaveLength(7);
});
