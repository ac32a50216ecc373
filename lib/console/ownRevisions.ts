import { createStore } from 'zustand/vanilla';

interface RecordRevision {
  id: string;
  revision: number;
}

/** The revisions that this tab made outside a form, which an open form adopts without a warning. */
export const ownRevisionStore = createStore<{ revisions: RecordRevision[] }>(() => ({
  revisions: [],
}));

export function addOwnRevisions(added: RecordRevision[]): void {
  ownRevisionStore.setState(({ revisions }) => ({ revisions: [...revisions, ...added] }));
}

/** True when `latest` is newer than `base` through `ownRevisions` alone. */
export function isOwnUpdate(
  base: RecordRevision,
  latest: RecordRevision,
  ownRevisions: RecordRevision[],
): boolean {
  const ownCount = ownRevisions.filter(
    ({ id, revision }) => id === base.id && revision > base.revision && revision <= latest.revision,
  ).length;
  return ownCount > 0 && ownCount === latest.revision - base.revision;
}
