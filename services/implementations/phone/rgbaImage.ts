const CHANNEL_COUNT = 4;
const CHANNEL_MAX = 255;
const BMP_HEADER_BYTES = 54;

export interface RgbaImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export function hasTransparency({ pixels }: RgbaImage): boolean {
  return pixels.some((value, index) => index % CHANNEL_COUNT === 3 && value < CHANNEL_MAX);
}

/** A file header and a BITMAPINFOHEADER. The fields that stay zero mean "uncompressed". */
function writeBmpHeader(bmp: Uint8Array, { width, height }: RgbaImage): void {
  const header = new DataView(bmp.buffer);
  bmp.set(new TextEncoder().encode('BM'));
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true); // The size of the second header.
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true); // Negative, for rows from the top down.
  header.setUint16(26, 1, true); // The number of planes.
  header.setUint16(28, CHANNEL_COUNT * 8, true);
}

/** BMP, because compressing a PNG of this size in JavaScript can take half a minute. */
export function encodeBmpOnWhite(image: RgbaImage): Uint8Array {
  const { pixels } = image;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + pixels.length);
  writeBmpHeader(bmp, image);
  const output = bmp.subarray(BMP_HEADER_BYTES).fill(CHANNEL_MAX);
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const alpha = pixels[offset + 3] ?? 0;
    for (let channel = 0; channel < 3; channel += 1) {
      const value = pixels[offset + channel] ?? 0;
      // BMP stores blue first.
      output[offset + 2 - channel] = (value * alpha) / CHANNEL_MAX + CHANNEL_MAX - alpha;
    }
  }
  return bmp;
}
