import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { PageFlow } from './pageFlow';
import { PRINT_COLORS, TEXT_STYLES, type TextStyle } from './styles';
import type {
  LabelledText,
  PdfAnswer,
  PhotoAnswer,
  PrintablePhoto,
  SignatureAnswer,
} from '../content';

const LABEL_WIDTH = 124;
const VALUE_INDENT = 140;
const LABEL_HEIGHT = 15;
const ANSWER_PADDING = 7;
const PHOTO_GAP = 6;
const MAX_PHOTO_HEIGHT = 186;
const SIGNATURE_SIZE = { width: 220, height: 70 };

export function drawLabelledText(
  flow: PageFlow,
  { label, text }: LabelledText,
  style: TextStyle = TEXT_STYLES.body,
): void {
  flow.drawColumns(
    { text: label, x: flow.left, width: LABEL_WIDTH, style: TEXT_STYLES.label },
    { text, x: flow.left + VALUE_INDENT, width: flow.width - VALUE_INDENT, style },
  );
}

function openPhoto(flow: PageFlow, { full, thumbnail }: PrintablePhoto) {
  try {
    return flow.openImage(full ?? thumbnail);
  } catch {
    // PDFKit rejects some valid JPEGs, such as those with fill bytes. We encoded the thumbnail.
    return flow.openImage(thumbnail);
  }
}

/** EXIF orientations 5 to 8 turn the image by a quarter. */
function getAspectRatio({ width, height, orientation }: PDFKit.Mixins.OpenedImage): number {
  return orientation >= 5 ? height / width : width / height;
}

/** Photos in one row share a height, which is the largest at which they fit uncropped. */
function arrangePhotos(flow: PageFlow, photos: PrintablePhoto[]) {
  const photosPerRow = photos.length === 4 ? 2 : 3;
  return chunk(photos, photosPerRow).map((rowPhotos) => {
    const images = rowPhotos.map((photo) => openPhoto(flow, photo));
    const availableWidth = flow.width - PHOTO_GAP * (images.length - 1);
    const height = Math.min(availableWidth / sumBy(images, getAspectRatio), MAX_PHOTO_HEIGHT);
    return { images, height };
  });
}

function drawPhotos(flow: PageFlow, { label, photos, notice }: PhotoAnswer): void {
  const rows = arrangePhotos(flow, photos);
  flow.ensureSpace(LABEL_HEIGHT + PHOTO_GAP + (rows[0]?.height ?? 0));
  drawLabelledText(flow, { label, text: notice }, TEXT_STYLES.notice);

  for (const { images, height } of rows) {
    flow.addSpace(PHOTO_GAP);
    const top = flow.reserveBlock(height);
    let x = flow.left;
    for (const image of images) {
      const width = height * getAspectRatio(image);
      flow.doc.image(image, x, top, { width, height });
      x += width + PHOTO_GAP;
    }
  }
}

function drawSignature(
  flow: PageFlow,
  { label, path, viewBox, strokeWidth }: SignatureAnswer,
): void {
  flow.ensureSpace(LABEL_HEIGHT + SIGNATURE_SIZE.height);
  drawLabelledText(flow, { label, text: '' });

  const [minX = 0, minY = 0, width = 1, height = 1] = viewBox.split(' ').map(Number);
  const scale = Math.min(SIGNATURE_SIZE.width / width, SIGNATURE_SIZE.height / height);
  const top = flow.reserveBlock(SIGNATURE_SIZE.height);
  flow.doc
    .save()
    .translate(flow.left + VALUE_INDENT, top)
    .scale(scale)
    .translate(-minX, -minY)
    .lineWidth(strokeWidth)
    .lineCap('round')
    .lineJoin('round')
    .strokeColor(PRINT_COLORS.accent)
    .path(path)
    .stroke()
    .restore();
}

export function drawAnswer(flow: PageFlow, answer: PdfAnswer): void {
  flow.drawRule();
  flow.addSpace(ANSWER_PADDING);
  if ('photos' in answer) {
    drawPhotos(flow, answer);
  } else if ('path' in answer) {
    drawSignature(flow, answer);
  } else if (answer.text === '') {
    drawLabelledText(flow, { ...answer, text: 'Not answered' }, TEXT_STYLES.label);
  } else {
    drawLabelledText(flow, answer);
  }
  flow.addSpace(ANSWER_PADDING);
}
