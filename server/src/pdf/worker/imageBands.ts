import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import { createGap, overlayBands, stackBands, type Band } from './bands';
import { COLUMN_GAP, CORNER_RADIUS, PRINT_COLORS, TEXT_STYLES } from './styles';
import { insetFrame, layOutRule, layOutText, type Frame } from './textBands';
import type { PdfBlock, PrintablePhoto } from '../content';

type Image = PDFKit.Mixins.OpenedImage;

const PHOTO_GAP = 6;
const MAX_PHOTO_HEIGHT = 170;
const COMPACT_PHOTO_HEIGHT = 84;
const SIGNATURE_SIZE = { width: 150, height: 46 };

/** More than a heading and a name, so that a signature's page also shows some of the work. */
const SIGNATURE_LEAD_IN_HEIGHT = 100;

/** Keyed by the bytes, so that a photo which several answers use is embedded once. */
const openedImages = new WeakMap<Uint8Array, Image>();

function openImage({ doc }: Frame, jpeg: Uint8Array): Image {
  const image = openedImages.get(jpeg) ?? doc.openImage(jpeg);
  openedImages.set(jpeg, image);
  return image;
}

function openPhoto(frame: Frame, { full, thumbnail }: PrintablePhoto): Image {
  try {
    return openImage(frame, full ?? thumbnail);
  } catch {
    // PDFKit rejects some valid JPEGs, such as those with fill bytes. We encoded the thumbnail.
    return openImage(frame, thumbnail);
  }
}

/** EXIF orientations 5 to 8 turn the image by a quarter. */
function getAspectRatio({ width, height, orientation }: Image): number {
  return orientation >= 5 ? height / width : width / height;
}

/** Photos in one row share a height, which is the largest at which they fit uncropped. */
function layOutPhotoRow(
  { doc, x: left, width: rowWidth }: Frame,
  images: Image[],
  maxHeight: number,
): Band {
  const availableWidth = rowWidth - PHOTO_GAP * (images.length - 1);
  const height = Math.min(availableWidth / sumBy(images, getAspectRatio), maxHeight);
  return {
    height,
    draw(top) {
      let x = left;
      for (const image of images) {
        const width = height * getAspectRatio(image);
        doc.save().roundedRect(x, top, width, height, CORNER_RADIUS).clip();
        doc.image(image, x, top, { width, height }).restore();
        x += width + PHOTO_GAP;
      }
    },
  };
}

export function layOutPhotos(frame: Frame, { photos }: PdfBlock<'photos'>): Band[] {
  const images = photos.map((photo) => openPhoto(frame, photo));
  return chunk(images, images.length === 4 ? 2 : 3).flatMap((rowImages, index) => [
    createGap(index === 0 ? PHOTO_GAP / 2 : PHOTO_GAP),
    {
      ...layOutPhotoRow(frame, rowImages, MAX_PHOTO_HEIGHT),
      compact: layOutPhotoRow(frame, rowImages, COMPACT_PHOTO_HEIGHT),
    },
  ]);
}

function layOutInk({ doc, x }: Frame, { path, viewBox, strokeWidth }: PdfBlock<'signature'>): Band {
  const [minX = 0, minY = 0, width = 1, height = 1] = viewBox.split(' ').map(Number);
  const scale = Math.min(SIGNATURE_SIZE.width / width, SIGNATURE_SIZE.height / height);
  const left = x + (SIGNATURE_SIZE.width - width * scale) / 2;
  return {
    height: SIGNATURE_SIZE.height,
    draw(top) {
      doc.save().translate(left, top).scale(scale).translate(-minX, -minY);
      doc.lineWidth(strokeWidth).lineCap('round').lineJoin('round');
      doc.path(path).stroke(PRINT_COLORS.accent).restore();
    },
  };
}

export function layOutSignature(frame: Frame, signature: PdfBlock<'signature'>): Band {
  const textFrame = insetFrame(frame, 0, SIGNATURE_SIZE.width + COLUMN_GAP);
  const inkFrame = insetFrame(frame, frame.width - SIGNATURE_SIZE.width);
  const text = stackBands([
    createGap(16),
    layOutText(textFrame, signature.statement, TEXT_STYLES.body),
    createGap(3),
    layOutText(textFrame, signature.caption, TEXT_STYLES.label),
  ]);
  const ink = stackBands([
    layOutInk(inkFrame, signature),
    layOutRule(inkFrame, PRINT_COLORS.outline),
  ]);
  return { ...overlayBands([text, ink]), leadInHeight: SIGNATURE_LEAD_IN_HEIGHT };
}
