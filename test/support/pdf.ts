import { range } from 'es-toolkit';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const BYTES_PER_PIXEL = 4;

/** `file` is a Blob or a Buffer. */
async function openPdf(file) {
  return getDocument(await new Blob([file]).arrayBuffer()).promise;
}

async function loadPages(file) {
  const pdf = await openPdf(file);
  return Promise.all(range(1, pdf.numPages + 1).map((pageNumber) => pdf.getPage(pageNumber)));
}

async function listTextItems(page) {
  const { items } = await page.getTextContent();
  const { height: pageHeight } = page.getViewport({ scale: 1 });
  return items.map(({ str, hasEOL, transform, width }) => {
    const [x, y] = transform.slice(4);
    return { text: str, endsLine: hasEOL, left: x, right: x + width, baseline: pageHeight - y };
  });
}

async function extractPageItems(file) {
  return Promise.all((await loadPages(file)).map(listTextItems));
}

export async function extractPageTexts(file) {
  return (await extractPageItems(file)).map((items) =>
    items.map(({ text, endsLine }) => (endsLine ? `${text}\n` : text)).join(''),
  );
}

/** Every piece of text with its bounds, in points from the top left corner of its page. */
export async function extractTextItems(file) {
  return (await extractPageItems(file)).flat();
}

async function renderFirstPage(file) {
  const pdf = await openPdf(file);
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: 1 });
  const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvasContext: context, viewport }).promise;
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Renders page 1 at one pixel per point and returns the bounds of the pixels that match. */
export async function findPixelBounds(file, isMatch) {
  const { data, width, height } = await renderFirstPage(file);
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (let index = 0; index < width * height; index += 1) {
    const offset = index * BYTES_PER_PIXEL;
    const x = index % width;
    const y = Math.floor(index / width);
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
