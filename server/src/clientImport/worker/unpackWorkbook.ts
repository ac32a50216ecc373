// The workbook reader unpacks without a limit and pads every sheet to a rectangle, so a file of a
// few kilobytes could exhaust the memory. It therefore gets only parts that were checked here.
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { LIMITS } from '@crewdocket/domain/limits';
import yauzl from 'yauzl';
import yazl from 'yazl';

import { createLeadingZeroKeeper } from './leadingZeros';
import { assertColumnCount, createFileError, MAX_COLUMN_COUNT } from './tableRows';

const MAX_UNPACKED_BYTES = 100_000_000;
/** Over all sheets, with room for empty rows and for other sheets beside a full one. */
const MAX_ROW_COUNT = LIMITS.importRowCount * 4;
const MAX_CELL_COUNT = LIMITS.importRowCount * MAX_COLUMN_COUNT * 2;
const TOO_LARGE_MESSAGE =
  `This workbook is too large. Copy up to ${LIMITS.importRowCount.toLocaleString('en')} ` +
  'clients into a new one, or save their sheet as CSV.';

const XML_PART = /\.xml(\.rels)?$/;
/** The opening tag of a row, or of a cell that has content. */
const POSITION_TAG = /<(?:\w+:)?(?:row\s|c\s(?![^<>]*\/>))[^<>]*?\br\s*=\s*["']([A-Z]*)(\d+)/g;

/** Converts "AB" to 28, and the empty string to 0. */
function toColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
}

function measureSheet(xml: string) {
  let rowCount = 0;
  let filledRowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', digits] of xml.matchAll(POSITION_TAG)) {
    rowCount = Math.max(rowCount, Number(digits));
    filledRowCount = letters === '' ? filledRowCount : rowCount;
    columnCount = Math.max(columnCount, toColumnNumber(letters));
    assertColumnCount(columnCount, rowCount);
  }
  // A formatted but empty row at the very end is common, and costs about as much as one cell.
  return { rowCount: filledRowCount, cellCount: filledRowCount * columnCount + rowCount };
}

async function readCheckedParts(bytes: Buffer): Promise<Map<string, Buffer>> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const parts = new Map<string, Buffer>();
  const totals = { byteCount: 0, rowCount: 0, cellCount: 0 };

  for await (const entry of archive.eachEntry()) {
    if (!XML_PART.test(entry.fileName)) {
      continue;
    }
    // yauzl fails on a part that unpacks to more than its declared size.
    totals.byteCount += entry.uncompressedSize;
    if (totals.byteCount > MAX_UNPACKED_BYTES) {
      throw createFileError(TOO_LARGE_MESSAGE);
    }
    const part = await buffer(await archive.openReadStreamPromise(entry));
    const { rowCount, cellCount } = measureSheet(part.toString('latin1'));
    totals.rowCount += rowCount;
    totals.cellCount += cellCount;
    if (totals.rowCount > MAX_ROW_COUNT || totals.cellCount > MAX_CELL_COUNT) {
      throw createFileError(TOO_LARGE_MESSAGE);
    }
    parts.set(entry.fileName, part);
  }
  return parts;
}

/** Returns the XML parts of the workbook in `bytes` as an uncompressed archive. */
export async function unpackWorkbook(bytes: Buffer): Promise<Readable> {
  const parts = await readCheckedParts(bytes);
  const keepLeadingZeros = createLeadingZeroKeeper(parts);
  const checkedArchive = new yazl.ZipFile();
  for (const [path, part] of parts) {
    checkedArchive.addBuffer(keepLeadingZeros(part), path, { compress: false });
  }
  checkedArchive.end();
  return checkedArchive.outputStream as Readable;
}
