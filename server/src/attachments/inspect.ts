import { createApiError } from '@crewdocket/domain/errors';
import {
  ATTACHMENT_CONTENT_TYPES,
  type AttachmentContentType,
} from '@crewdocket/domain/schemas/attachment';
import sharp, { type Metadata } from 'sharp';

import { imageQueue, LARGE_IMAGE_WEIGHT } from '../images/imageQueue';

const PDF_HEADER_BYTES = 1024;
/** A linearized PDF has a first end marker near its start, but declares its length. */
const LINEARIZED_LENGTH = /\/Linearized[^>]*?\/L\s+(\d+)/;
/** Decoding holds up to 8 bytes for each. This is enough for a 12-megapixel photo in any format. */
const MAX_BUFFERED_PIXEL_COUNT = 12_500_000;
/** About what sharp holds of an image that it can decode from top to bottom. */
const STREAMED_ROW_COUNT = 1000;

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
  // A tool that saves a file again may leave its declared length too large.
  const endsWithMarker = content.subarray(-PDF_HEADER_BYTES).includes('%%EOF');
  const minLength = endsWithMarker ? 0 : Number(LINEARIZED_LENGTH.exec(header)?.[1] ?? 0);
  return header.startsWith('%PDF-') && content.includes('%%EOF') && content.length >= minLength;
}

function countBufferedPixels({ format, isProgressive, width, height }: Metadata): number {
  const isDecodedWhole = isProgressive || format === 'webp';
  return width * (isDecodedWhole ? height : Math.min(height, STREAMED_ROW_COUNT));
}

/** Decodes the image where memory allows, because its header does not show truncation or damage. */
async function detectImageType(content: Buffer): Promise<AttachmentContentType> {
  // Not 'warning', which many cameras' intact photos cause.
  const image = sharp(content, { failOn: 'error' });
  const metadata = await image.metadata();
  const contentType =
    ATTACHMENT_CONTENT_TYPES.find((type) => type === `image/${metadata.format}`) ??
    throwUnsupportedFile();
  if (countBufferedPixels(metadata) <= MAX_BUFFERED_PIXEL_COUNT) {
    await image.resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  }
  return contentType;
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
  return imageQueue.runTask(
    companyId,
    () => detectImageType(content).catch(throwUnsupportedFile),
    LARGE_IMAGE_WEIGHT,
  );
}

/** The extension decides which program opens a download, so it must match the content. */
export function buildSafeName(name: string, contentType: AttachmentContentType): string {
  const safeName = name.replaceAll(UNSAFE_NAME_CHARACTERS, '_');
  const extensions = EXTENSIONS[contentType];
  const hasExtension = extensions.some((extension) => safeName.toLowerCase().endsWith(extension));
  return hasExtension ? safeName : safeName + extensions[0];
}
