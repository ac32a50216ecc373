// A stored appointment can have `attachments`, each with its `content` as a Blob.
import { attachmentsApi } from '@crewdocket/domain/api/attachments';

import { requireRecord } from './state';

export function listOwnAttachments({ state, user }) {
  return state.appointments
    .filter(({ assigneeIds, isDeleted }) => assigneeIds.includes(user.id) && !isDeleted)
    .flatMap(({ id, attachments = [] }) =>
      attachments.map((attachment) => ({ ...attachment, appointmentIds: [id] })),
    );
}

function getContent(request) {
  const { offset, length } = request.query;
  const { content } = requireRecord(listOwnAttachments(request), request.params.id);
  return content.slice(offset, offset + length);
}

export const ATTACHMENT_ROUTES = [{ endpoint: attachmentsApi.getContent, handle: getContent }];
