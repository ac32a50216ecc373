import { expect, test } from 'vitest';

import { describeMarking, hasTicksBeyondList } from '@/lib/console/reportSelection';

test.each([
  ['that a new report moved to the next page is', ['new'], true, true],
  ['that has left a fully loaded list is not', ['new'], false, false],
  ['that is still listed is not', ['new', 'ticked'], true, false],
])(
  'a ticked report %s looked up beyond the list',
  (_description, listedIds, hasNextPage, expected) => {
    expect(hasTicksBeyondList({ tickedIds: ['ticked'], listedIds, hasNextPage })).toBe(expected);
  },
);

test.each([
  [3, '3 reports marked as invoiced'],
  [2, '2 reports marked as invoiced. 1 was already marked, or made void.'],
  [0, '0 reports marked as invoiced. 3 were already marked, or made void.'],
])(
  'a marking that changed %i of 3 reports accounts for all of them',
  (changedCount, expectedText) => {
    expect(describeMarking({ selectedCount: 3, changedCount, invoiced: true })).toBe(expectedText);
  },
);
