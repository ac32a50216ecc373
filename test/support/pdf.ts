import sharp from 'sharp';
import { extractText, getDocumentProxy, renderPageAsImage } from 'unpdf';

/** `file` is a Blob or a Buffer. */
async function openPdf(file) {
  return getDocumentProxy(new Uint8Array(await new Blob([file]).arrayBuffer()));
}

export async function extractPageTexts(file) {
  const { text } = await extractText(await openPdf(file));
  return text;
}

/** Every piece of text with its bounds, in points from the top left corner of its page. */
export async function extractTextItems(file) {
  const pdf = await openPdf(file);
  const textItems = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    for (const { str: text, transform, width } of items) {
      const [left, baseline] = page
        .getViewport({ scale: 1 })
        .convertToViewportPoint(transform[4], transform[5]);
      textItems.push({ text, left, right: left + width, baseline });
    }
  }
  return textItems;
}

/** Renders page 1 at one pixel per point and returns the bounds of the pixels that match. */
export async function findPixelBounds(file, isMatch) {
  const canvasImport = () => import('@napi-rs/canvas');
  const bytes = new Uint8Array(await new Blob([file]).arrayBuffer());
  const png = await renderPageAsImage(bytes, 1, { canvasImport });
  const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });

  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (let index = 0; index < info.width * info.height; index += 1) {
    const offset = index * info.channels;
    const x = index % info.width;
    const y = Math.floor(index / info.width);
    if (isMatch({ red: data[offset], green: data[offset + 1], blue: data[offset + 2], y })) {
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return { ...bounds, aspectRatio: (bounds.right - bounds.left) / (bounds.bottom - bounds.top) };
}

export function isRedPixel({ red, green, blue }) {
  return red > 200 && green < 60 && blue < 60;
}
