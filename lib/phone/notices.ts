import type { Message } from '@crewdocket/domain/i18n/message';

import { updateCache, type EngineContext } from './engineContext';

function listOtherNotices({ store }: EngineContext, id: string) {
  return store.getState().notices.filter((notice) => notice.id !== id);
}

/** Idempotent on `id`, so a step that is repeated after a crash adds one notice. */
export function addNotice(context: EngineContext, id: string, message: Message): Promise<void> {
  return updateCache(context, { notices: [...listOtherNotices(context, id), { id, message }] });
}

export function dismissNotice(context: EngineContext, id: string): Promise<void> {
  return updateCache(context, { notices: listOtherNotices(context, id) });
}
