import { uniq } from 'es-toolkit/array/uniq';

/** Puts `newId` in the position of `oldId`. Null only removes `oldId`, unless nobody would remain. */
export function replaceAssignee(assigneeIds: string[], oldId: string, newId: string | null) {
  const replacedIds = uniq(assigneeIds.flatMap((id) => (id === oldId ? (newId ?? []) : id)));
  return replacedIds.length > 0 ? replacedIds : assigneeIds;
}
