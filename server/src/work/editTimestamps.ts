/**
 * The timestamps for an edit of `items`. `editedAt` identifies a version in seen receipts, so it
 * increases even if the clock does not.
 */
export function buildEditTimestamps(items: { editedAt: string }[], now: Date) {
  const lastEditMs = Math.max(...items.map(({ editedAt }) => Date.parse(editedAt)));
  const editedAt = new Date(Math.max(now.getTime(), lastEditMs + 1));
  return { editedAt: editedAt.toISOString(), updatedAt: now.toISOString() };
}
