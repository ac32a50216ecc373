import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { getDocumentAsync } from 'expo-document-picker';

/** Resolves with undefined when the user cancels. */
export async function pickCsvFile(): Promise<File | undefined> {
  const { assets } = await getDocumentAsync({
    type: ['text/csv', '.csv', '.tsv', '.txt'],
    base64: false,
  });
  const file = assets?.[0]?.file;
  if (file !== undefined && file.size > LIMITS.importFileBytes) {
    const message = `This file is larger than the limit of ${LIMITS.importFileBytes / 1_000_000} MB.`;
    throw createApiError('payload_too_large', { message });
  }
  return file;
}
