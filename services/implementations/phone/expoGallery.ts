import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { Gallery } from '../../phone/photoSources';

function listImageUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const expoGallery: Gallery = {
  async pickImages(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return listImageUris(result);
  },

  async takePendingImages() {
    const result = await getPendingResultAsync();
    if (result !== null && 'code' in result) {
      throw new Error(`The image picker failed with ${result.code}: ${result.message}`);
    }
    return result === null ? [] : listImageUris(result);
  },
};
