// A workbook can hold the postcode 02134 as the number 2134 with the format "00000". The workbook
// reader ignores formats, so such cells are turned into text before it sees them.
import { escape } from 'es-toolkit/string/escape';
import { unescape } from 'es-toolkit/string/unescape';
import { format, isDateFormat } from 'numfmt';

const STYLES_PATH = 'xl/styles.xml';
const INTEGER_CELL = /<c (r="\w+") s="(\d+)"(?: t="n")?><v>([1-9]\d*)<\/v>/g;
const LEADING_ZERO_OR_PLUS = /^\(?[0+]/;
/** A longer format could multiply the size of a sheet that has passed its limit. */
const MAX_PATTERN_LENGTH = 60;

function readAttribute(tag: string, name: string): string {
  return unescape(new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '');
}

/** The custom number format of each cell style, by style index. No built-in one adds a zero. */
function listStyleFormats(stylesXml: string): string[] {
  const formatTags = stylesXml.match(/<numFmt [^<]*/g) ?? [];
  const formatsById = new Map(
    formatTags.map((tag) => [readAttribute(tag, 'numFmtId'), readAttribute(tag, 'formatCode')]),
  );
  const styleTags = stylesXml.split('<cellXfs')[1]?.match(/<xf\b[^<]*/g) ?? [];
  return styleTags
    .map((tag) => formatsById.get(readAttribute(tag, 'numFmtId')) ?? '')
    .map((pattern) =>
      pattern.length > MAX_PATTERN_LENGTH || isDateFormat(pattern) ? '' : pattern,
    );
}

/** Returns a function that converts the cells in one of `parts`, which are keyed by path. */
export function createLeadingZeroKeeper(parts: Map<string, Buffer>): (part: Buffer) => Buffer {
  const patterns = listStyleFormats(parts.get(STYLES_PATH)?.toString() ?? '');

  function convertCell(cell: string, position: string, styleIndex: string, digits: string): string {
    const pattern = patterns[Number(styleIndex)];
    const text = pattern ? format(pattern, Number(digits), { throws: false, nbsp: false }) : '';
    return LEADING_ZERO_OR_PLUS.test(text) ? `<c ${position} t="str"><v>${escape(text)}</v>` : cell;
  }

  return (part) =>
    patterns.some(Boolean) ? Buffer.from(part.toString().replace(INTEGER_CELL, convertCell)) : part;
}
