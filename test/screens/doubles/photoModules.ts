// An image file holds a JSON description of a picture in place of pixels. A PNG or a BMP is real.
import { randomUUID } from 'node:crypto';

import UPNG from '@pdf-lib/upng';
import { useEffect, useImperativeHandle, useState } from 'react';

import { Directory, File, Paths } from './fileSystem';

/** The state of the simulated camera and gallery. Call `resetMedia` before each test. */
export const media = {};

export function resetMedia() {
  Object.assign(media, {
    isPermissionGranted: true,
    /** A picture is taken once this resolves. */
    exposure: Promise.resolve(),
    /** What the user selects in the picker. */
    selectedImages: [{ format: 'jpeg', width: 800, height: 600 }],
    isKilledBehindPicker: false,
    pendingResult: null,
  });
}

/** A PNG is filled with `color`, as red, green, blue and alpha. */
function encodeImage(image) {
  if (image.format !== 'png') {
    return Buffer.from(JSON.stringify(image));
  }
  const { width, height, color } = image;
  const pixels = new Uint8Array(Buffer.alloc(width * height * 4, Buffer.from(color)));
  return new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0));
}

/** Each library writes to a cache directory of its own. */
function writeCachedImage(directoryName, image) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, `${randomUUID()}.${image.format}`);
  file.write(encodeImage(image));
  return file.uri;
}

export async function readImage(uri: string) {
  const bytes = Buffer.from(await new File(uri).bytes());
  if (bytes.toString('ascii', 0, 2) === 'BM') {
    const [blue, green, red, alpha] = bytes.subarray(bytes.readUInt32LE(10));
    const size = { width: bytes.readInt32LE(18), height: Math.abs(bytes.readInt32LE(22)) };
    return { format: 'bmp', ...size, color: [red, green, blue, alpha] };
  }
  if (!uri.endsWith('.png')) {
    return JSON.parse(bytes.toString());
  }
  const png = UPNG.decode(bytes);
  const color = [...new Uint8Array(UPNG.toRGBA8(png)[0], 0, 4)];
  return { format: 'png', width: png.width, height: png.height, color };
}

async function requestPermission() {
  return { granted: media.isPermissionGranted };
}

function CameraView({ ref, onCameraReady }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsReady(true);
      onCameraReady();
    });
    return () => clearTimeout(timer);
  }, [onCameraReady]);

  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      if (!isReady) {
        throw new Error('Camera is not ready yet');
      }
      await media.exposure;
      if (ref.current === null) {
        throw new Error('Camera unmounted during taking photo process');
      }
      const image = { format: 'jpeg', width: 4000, height: 3000, scene: randomUUID() };
      return { uri: writeCachedImage('Camera', image) };
    },
  }));
  return null;
}

export const camera = { CameraView, Camera: { requestCameraPermissionsAsync: requestPermission } };

export const imagePicker = {
  // Like the picker of older Android versions, it ignores `selectionLimit` and reports no size.
  launchImageLibraryAsync() {
    const uris = media.selectedImages.map((image) => writeCachedImage('ImagePicker', image));
    const result = { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
    if (media.isKilledBehindPicker) {
      media.pendingResult = result;
      return new Promise(() => {});
    }
    return Promise.resolve(result);
  },

  async getPendingResultAsync() {
    const { pendingResult } = media;
    media.pendingResult = null;
    return pendingResult;
  },
};

async function decodeUpright(uri: string) {
  const { orientation, ...image } = await readImage(uri);
  if (image.format === 'corrupt') {
    throw new Error(`Could not decode ${uri}`);
  }
  return orientation === 6 ? { ...image, width: image.height, height: image.width } : image;
}

function createManipulatorContext(uri: string) {
  let size = {};
  return {
    release: jest.fn(),
    resize(newSize) {
      size = newSize;
      return this;
    },
    async renderAsync() {
      const image = { ...(await decodeUpright(uri)), ...size };
      const saveAsync = async ({ format }) => ({
        uri: writeCachedImage('ImageManipulator', { ...image, format }),
      });
      return { ...image, saveAsync, release: jest.fn() };
    },
  };
}

export const imageManipulator = {
  ImageManipulator: { manipulate: createManipulatorContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
