import { isAscii, isUtf8 } from 'node:buffer';

import { detect } from 'chardet';

const SAMPLE_RADIUS_BYTES = 100_000;

/** chardet takes seconds on a whole large file, and only non-ASCII bytes tell encodings apart. */
function extractSample(bytes: Uint8Array): Uint8Array {
  const nonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  const startIndex = Math.max(0, nonAsciiIndex - SAMPLE_RADIUS_BYTES);
  return bytes.subarray(startIndex, nonAsciiIndex + SAMPLE_RADIUS_BYTES);
}

export function detectEncoding(bytes: Uint8Array): string {
  // chardet ranks Latin-1 above UTF-8 for English text with fewer than four accented letters.
  if (isUtf8(bytes) && !isAscii(bytes)) {
    return 'UTF-8';
  }
  return detect(extractSample(bytes)) ?? 'UTF-8';
}
