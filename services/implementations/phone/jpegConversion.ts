import { fitPhotoSize } from '@crewdocket/domain/rules/photoSize';
import UPNG from '@pdf-lib/upng';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { encodeBmpOnWhite, hasTransparency, type RgbaImage } from './rgbaImage';

const JPEG_QUALITY = 0.8;
/** The formats of cameras, which have no transparency. */
const OPAQUE_FILE_NAME = /\.(jpe?g|hei[cf])$/i;
/** Small enough to decode in JavaScript at once. A whole image takes seconds. */
const SAMPLE_SIZE = { width: 128, height: 128 };

/** Always re-encodes, which converts HEIC, applies the EXIF orientation and drops the location. */
async function writeResized(source: File, format: SaveFormat, getSize = fitPhotoSize) {
  const context = ImageManipulator.manipulate(source.uri);
  // Measured after decoding, because a picker can report a width and height of 0.
  const original = await context.renderAsync();
  const resized = await context.resize(getSize(original)).renderAsync();
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  // A decoded photo holds about 50 MB of native memory.
  for (const sharedObject of [original, resized, context]) {
    sharedObject.release();
  }
  return new File(uri);
}

async function readPixels(source: File, getSize = fitPhotoSize): Promise<RgbaImage> {
  const file = await writeResized(source, SaveFormat.PNG, getSize);
  const png = UPNG.decode(await file.arrayBuffer());
  file.delete();
  const [frame = new ArrayBuffer()] = UPNG.toRGBA8(png);
  return { width: png.width, height: png.height, pixels: new Uint8Array(frame) };
}

async function isTransparent(source: File): Promise<boolean> {
  const isOpaqueFormat = OPAQUE_FILE_NAME.test(source.name);
  return !isOpaqueFormat && hasTransparency(await readPixels(source, () => SAMPLE_SIZE));
}

/** Replaces the temporary image `source` with a temporary JPEG within the size limit. */
export async function convertToJpeg(source: File): Promise<File> {
  try {
    // Android encodes a transparent pixel as black, and the manipulator cannot paint a background.
    // Both systems recognise an image by its content, whatever its name.
    if (await isTransparent(source)) {
      source.write(encodeBmpOnWhite(await readPixels(source)));
    }
    return await writeResized(source, SaveFormat.JPEG);
  } finally {
    source.delete();
  }
}
