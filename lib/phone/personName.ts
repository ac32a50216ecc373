import type { Translator } from '@crewdocket/domain/i18n/translator';
import { DELETED_USER_NAME } from '@crewdocket/domain/schemas/account';

/** The server stores an English name for a deleted account. */
export function formatPersonName(name: string, { formatMessage }: Translator): string {
  return name === DELETED_USER_NAME ? formatMessage('work.deletedUser') : name;
}
