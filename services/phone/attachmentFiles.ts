import type { SyncedAttachment } from '@crewdocket/domain/schemas/attachment';

/** The copies of a user's attachments. A copy is complete once it has the attachment's size. */
export interface AttachmentFiles {
  /** The stored byte count by attachment id, incomplete copies included. */
  listFileSizes(userId: string): Promise<Record<string, number>>;
  appendToFile(userId: string, attachment: SyncedAttachment, chunk: Blob): Promise<void>;
  /** Shows the copy in the system's viewer. Resolves with false when no app can display it. */
  viewFile(userId: string, attachment: SyncedAttachment): Promise<boolean>;
  deleteFile(userId: string, attachmentId: string): Promise<void>;
  getFreeBytes(): number;
}
