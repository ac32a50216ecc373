import type { SyncedAttachment } from '@crewdocket/domain/schemas/attachment';

/** The copies of a user's attachments. A copy is complete once it has the attachment's size. */
export interface AttachmentFiles {
  /** The stored byte count by attachment id, incomplete copies included. */
  listFileSizes(userId: string): Promise<Record<string, number>>;
  appendToFile(userId: string, attachment: SyncedAttachment, chunk: Blob): Promise<void>;
  /** For a FileViewer. It is not stable, so never store it. */
  getFileUri(userId: string, attachment: SyncedAttachment): Promise<string>;
  deleteFile(userId: string, attachmentId: string): Promise<void>;
  getFreeBytes(): number;
}
