import { attachmentsApi } from '@crewdocket/domain/api/attachments';

import { openDownload } from './download';
import { listShownAttachments } from './queries';
import { deleteAttachment } from './remove';
import { receiveAttachment } from './upload';
import { setAttachmentName } from '../exports/attachment';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';
import { readUploadedFile } from '../http/upload';

export function registerAttachmentRoutes(router: Router): void {
  router.handle(attachmentsApi.list, async ({ tx }, { query }) => ({
    items: await listShownAttachments(tx, query),
  }));

  router.handleInSteps(attachmentsApi.upload, async (runTransaction, { query, request, reply }) => {
    const content = await readUploadedFile(request, attachmentsApi.upload.upload);
    return respondToCreation(reply, await receiveAttachment(runTransaction, query, content));
  });

  router.handleInSteps(
    attachmentsApi.getContent,
    async (runTransaction, { params, query, reply }) => {
      const { name, byteCount, content } = await openDownload(runTransaction, params.id, query);
      setAttachmentName(reply.header('content-length', byteCount), name);
      return content;
    },
  );

  router.handle(attachmentsApi.delete, (context, { params }) =>
    deleteAttachment(context, params.id),
  );
}
