import { expect, test } from 'vitest';

import { rebaseEdits } from '@/lib/console/editedFields';

const base = { title: 'Service', notes: '', assigneeIds: ['luca', 'sara'] };

test('a rebase keeps the edits of both sides to different fields', () => {
  const rebased = rebaseEdits(base, { ...base, notes: 'Ladder' }, { ...base, title: 'Repair' });

  expect(rebased).toEqual({ ...base, title: 'Repair', notes: 'Ladder' });
});

test('a rebase keeps the typed value of a field that both sides edited', () => {
  const rebased = rebaseEdits(base, { ...base, title: 'Check' }, { ...base, title: 'Repair' });

  expect(rebased.title).toBe('Check');
});

test('a rebase keeps the additions and removals of both sides in a list', () => {
  const edited = { ...base, assigneeIds: ['luca', 'omar'] };
  const latest = { ...base, assigneeIds: ['sara', 'ivy'] };

  expect(rebaseEdits(base, edited, latest).assigneeIds).toEqual(['ivy', 'omar']);
});
