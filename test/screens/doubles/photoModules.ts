// An image file holds a JSON description of a picture in place of pixels.
import { randomUUID } from 'node:crypto';

import { useEffect, useImperativeHandle, useState } from 'react';

import { File, Paths } from './fileSystem';

/** The state of the simulated camera and gallery. Call `resetMedia` before each test. */
export const media = {};

export function resetMedia() {
  Object.assign(media, {
    isPermissionGranted: true,
    /** What the user selects in the picker. */
    selectedImages: [{ format: 'jpeg', width: 800, height: 600 }],
    isKilledBehindPicker: false,
    pendingResult: null,
  });
}

function writeCachedImage(image) {
  const file = new File(Paths.cache, randomUUID());
  file.write(Buffer.from(JSON.stringify(image)));
  return file.uri;
}

export async function readImage(uri: string) {
  return JSON.parse(Buffer.from(await new File(uri).bytes()).toString());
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
      const image = { format: 'jpeg', width: 4000, height: 3000, scene: randomUUID() };
      return { uri: writeCachedImage(image) };
    },
  }));
  return null;
}

export const camera = { CameraView, Camera: { requestCameraPermissionsAsync: requestPermission } };

export const imagePicker = {
  requestMediaLibraryPermissionsAsync: requestPermission,

  // Like the picker of older Android versions, it ignores `selectionLimit` and reports no size.
  launchImageLibraryAsync() {
    const uris = media.selectedImages.map(writeCachedImage);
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
      const saveAsync = async ({ format }) => ({ uri: writeCachedImage({ ...image, format }) });
      return { ...image, saveAsync, release: jest.fn() };
    },
  };
}

export const imageManipulator = {
  ImageManipulator: { manipulate: createManipulatorContext },
  SaveFormat: { JPEG: 'jpeg' },
};
