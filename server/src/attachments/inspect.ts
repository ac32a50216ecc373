import { createApiError } from '@crewdocket/domain/errors';
import {
  ATTACHMENT_CONTENT_TYPES,
  type AttachmentContentType,
} from '@crewdocket/domain/schemas/attachment';
import sharp from 'sharp';

import { imageQueue } from '../images/imageQueue';

const PDF_HEADER_BYTES = 1024;

const EXTENSIONS: Record<AttachmentContentType, [usual: string, ...others: string[]]> = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/webp': ['.webp'],
};

/** What file systems reserve, and what can disguise an extension. */
const UNSAFE_NAME_CHARACTERS = /[\\/:*?"<>|\p{Control}\p{Bidi_Control}]/gu;

function throwUnsupportedFile(): never {
  const message = 'This is not a complete PDF, JPEG, PNG or WebP file.';
  throw createApiError('invalid_file', { message });
}

function isPdf(content: Buffer): boolean {
  const header = content.subarray(0, PDF_HEADER_BYTES).toString().trimStart();
  return header.startsWith('%PDF-') && content.includes('%%EOF');
}

/** Judges by `content` alone, because a name and a declared type can be anything. */
export async function detectContentType(
  companyId: string,
  content: Buffer,
): Promise<AttachmentContentType> {
  if (content.length === 0) {
    throwUnsupportedFile();
  }
  if (isPdf(content)) {
    return 'application/pdf';
  }
  const { format } = await imageQueue.runTask(companyId, () =>
    sharp(content).metadata().catch(throwUnsupportedFile),
  );
  const contentType = ATTACHMENT_CONTENT_TYPES.find((type) => type === `image/${format}`);
  return contentType ?? throwUnsupportedFile();
}

/** The extension decides which program opens a download, so it must match the content. */
export function buildSafeName(name: string, contentType: AttachmentContentType): string {
  const safeName = name.replaceAll(UNSAFE_NAME_CHARACTERS, '_');
  const extensions = EXTENSIONS[contentType];
  const hasExtension = extensions.some((extension) => safeName.toLowerCase().endsWith(extension));
  return hasExtension ? safeName : safeName + extensions[0];
}
