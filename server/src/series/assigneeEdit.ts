// A change of people is applied to the following appointments as a difference, not as a new list.
import { difference, union, uniq } from 'es-toolkit';

interface AnchorAssignees {
  /** Whom the series gives the edited appointment. */
  seriesAssigneeIds: string[];
  beforeIds: string[];
  afterIds: string[];
}

/**
 * Returns the function that edits another list of assignees likewise. Someone who takes the place
 * of a removed person is added only where that person was, so that a cover is not doubled.
 */
export function createAssigneeEdit({ seriesAssigneeIds, beforeIds, afterIds }: AnchorAssignees) {
  const coveringIds = difference(beforeIds, seriesAssigneeIds);
  const coveredIds = difference(seriesAssigneeIds, beforeIds);
  const removedIds = difference(beforeIds, afterIds);
  const addedIds = difference(afterIds, beforeIds);

  const successorIds = new Map<string, string[]>();
  for (const [index, removedId] of removedIds.entries()) {
    const successors = addedIds.slice(index, index + 1);
    successorIds.set(removedId, successors);
    // Removing the cover of the edited appointment also removes the person whom they cover.
    successorIds.set(coveredIds[coveringIds.indexOf(removedId)] ?? removedId, successors);
  }
  const joiningIds = addedIds.slice(removedIds.length);

  return (assigneeIds: string[]): string[] => {
    const keptIds = uniq(assigneeIds.flatMap((id) => successorIds.get(id) ?? id));
    const editedIds = union(keptIds, joiningIds);
    return editedIds.length > 0 ? editedIds : afterIds;
  };
}
