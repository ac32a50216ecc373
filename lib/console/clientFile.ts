import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { getDocumentAsync } from 'expo-document-picker';

/** Resolves with undefined when the user cancels. */
export async function pickClientFile(): Promise<File | undefined> {
  const { assets } = await getDocumentAsync({
    // The server answers the last two with how to convert them.
    type: ['text/csv', '.csv', '.tsv', '.txt', '.xlsx', '.xls', '.vcf'],
    base64: false,
  });
  const file = assets?.[0]?.file;
  if (file !== undefined && file.size > LIMITS.importFileBytes) {
    const message = `This file is larger than the limit of ${LIMITS.importFileBytes / 1_000_000} MB.`;
    throw createApiError('payload_too_large', { message });
  }
  return file;
}

/** A browser cannot read a file that changed after it was chosen, and an upload hides that cause. */
export async function readChosenFile(file: File): Promise<Blob> {
  try {
    return new Blob([await file.arrayBuffer()]);
  } catch {
    const message = 'This file was changed or moved after you chose it. Choose the file again.';
    throw createApiError('invalid_file', { message });
  }
}
