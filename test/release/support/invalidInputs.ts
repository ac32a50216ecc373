// Generators of input that no well-behaved client sends.
import fc from 'fast-check';

const EXTREME_NUMBERS = [0, -0, -1, 0.5, 2 ** 31, 2 ** 31 - 1, -(2 ** 31), 2 ** 53, 1e308, 5e-324];

const EXTREME_DATES = [
  '0000-01-01T00:00:00Z',
  '1899-12-31T23:59:59.999Z',
  '1900-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999Z',
  '2199-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  '2027-02-29T00:00:00Z',
  '2027-03-10T23:59:60Z',
  '2027-03-10T08:00:00.123456789012Z',
  '1900-01-01',
  '2199-12-31',
  'infinity',
];

const UNUSUAL_TEXTS = [
  '',
  ' \t\n',
  'a\0b',
  '\ud800',
  '\udc00\ud800',
  '\u202eright to left',
  '\ufeff\u200b',
  '\u0301\u0301',
  'İß\ufdfa'.repeat(60),
  '👩‍👩‍👧‍👦',
  'a\r\nBcc: other@example.com',
  `'"\\%_;--{},`,
  '<script>',
  '=1+1',
  '__proto__',
  'constructor',
  '00000000-0000-0000-0000-000000000000',
];

const anyUnicodeText = fc.string({ unit: 'binary', size: 'medium' });

const longText = fc
  .tuple(fc.constantFrom('a', '漢', 'a '), fc.constantFrom(200, 201, 500, 501, 10_000, 10_001))
  .map(([unit, length]) => unit.padEnd(length, unit));

const unusualScalar = fc.oneof(
  fc.constantFrom(null, undefined, true, false),
  fc.constantFrom(...EXTREME_NUMBERS),
  fc.constantFrom(...EXTREME_DATES),
  fc.constantFrom(...UNUSUAL_TEXTS),
  fc.double(),
  anyUnicodeText,
  longText,
);

export const invalidJsonValue = fc.oneof(
  { weight: 16, arbitrary: unusualScalar },
  { weight: 3, arbitrary: fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }) },
  { weight: 1, arbitrary: fc.constantFrom(0, 'a', {}).map((item) => Array(5000).fill(item)) },
);

const forgedCursor = fc
  .tuple(unusualScalar, fc.oneof(fc.uuid(), unusualScalar))
  .map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'));

export const invalidUrlValue = fc.oneof(
  { weight: 4, arbitrary: unusualScalar.map((value) => String(value).toWellFormed()) },
  { weight: 1, arbitrary: forgedCursor },
);

export const malformedContent = fc.oneof(
  fc.constantFrom(
    '',
    '{"a":',
    '{"revision":1e999}',
    '{"constructor":{"prototype":{}}}',
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nunfinished',
    '--boundary\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--boundary--',
    '['.repeat(100_000) + ']'.repeat(100_000),
    `${'{"values":'.repeat(50_000)}1${'}'.repeat(50_000)}`,
    JSON.stringify({ notes: 'a'.repeat(1_000_000) }),
  ),
  fc.uint8Array({ size: 'medium' }),
);

const CONTENT_TYPES = [
  '',
  'application/json',
  'application/json; charset=utf-16',
  'multipart/form-data',
  'multipart/form-data; boundary=boundary',
  'text/plain',
];

export const malformedBody = fc
  .tuple(malformedContent, fc.constantFrom(...CONTENT_TYPES))
  .map(([content, type]) => new Blob([content], { type }));

/** `bytes` truncated, partly overwritten, or replaced by another kind of file. */
export function createBrokenFileArbitrary(bytes) {
  const offset = fc.nat({ max: bytes.length - 1 });
  return fc.oneof(
    offset.map((length) => bytes.subarray(0, length)),
    fc.tuple(offset, fc.nat({ max: 255 })).map(([index, byte]) => bytes.with(index, byte)),
    fc.uint8Array({ size: 'medium' }),
    fc.constant(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
  );
}
