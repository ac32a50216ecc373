import { chardet } from 'jschardet';

/** With more candidates, a short file is often taken for one of them. The user can choose those. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];

export function detectEncoding(bytes: Uint8Array): string {
  const options = { maxBytes: bytes.length + 1, includeEncodings: ENCODINGS };
  // "-SIG" marks a byte order mark, which the decoder removes by itself.
  return (chardet.detect(bytes, options).encoding ?? 'UTF-8').replace('-SIG', '');
}
