import { Paths } from 'expo-file-system';

/** Where Expo's camera, picker, manipulator and uploads put their files, and the shared PDFs. */
const TEMPORARY_NAME = /^(Camera|ImagePicker|ImageManipulator|uploads|.*\.pdf)$/;

/** Leaves the rest of the cache, which the system has open. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (TEMPORARY_NAME.test(entry.name)) {
      entry.delete();
    }
  }
}
