import type { Attachment } from '@crewdocket/domain/schemas/attachment';

import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';

/** Writes to the owner's history. That of a series is its first appointment's, whose id it has. */
export async function recordAttachmentChange(
  context: WriteContext,
  { ownerType, ownerId, name }: Attachment,
  action: 'attachment_added' | 'attachment_removed',
): Promise<void> {
  await recordChange(context, {
    action,
    recordType: ownerType === 'series' ? 'appointment' : ownerType,
    recordIds: [ownerId],
    details: { fileName: name },
  });
  // Many appointments can show one attachment. Without an id, the event reveals nothing.
  queueNotifications(context.tx, context.companyId, {
    recordType: 'attachment',
    recordIds: [],
    phoneAudience: 'all',
  });
}
