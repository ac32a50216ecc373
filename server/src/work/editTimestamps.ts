/** `editedAt` identifies a version in seen receipts, so it increases even if the clock does not. */
export function buildEditTimestamps(current: { editedAt: string }, now: Date) {
  const editedAt = new Date(Math.max(now.getTime(), Date.parse(current.editedAt) + 1));
  return { editedAt: editedAt.toISOString(), updatedAt: now.toISOString() };
}
