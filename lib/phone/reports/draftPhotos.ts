import { createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import { LIMITS } from '@crewdocket/domain/limits';
import { readStrings } from '@crewdocket/domain/rules/answers';
import { union } from 'es-toolkit/array/union';

import type { EngineContext } from '../engineContext';
import { logError } from '../errorLog';
import { updateDraft } from './drafts';
import { findReport } from './reportRecords';

const IMPORT_FAILURE_MESSAGE = createMessage('error.photoImportFailed');

const FULL_FIELD_MESSAGE = createMessage('error.photoFieldFull', { max: LIMITS.photosPerField });

export interface PhotoTarget {
  localId: string;
  fieldKey: string;
}

function readHashes(context: EngineContext, { localId, fieldKey }: PhotoTarget): string[] {
  return readStrings(findReport(context, localId)?.values[fieldKey]);
}

export async function addPhoto(
  context: EngineContext,
  target: PhotoTarget,
  sourceUri: string,
): Promise<void> {
  const hash = await context.services.photoFiles
    .importPhoto(context.userId, sourceUri)
    .catch((error: unknown) => {
      logError(context.services, 'Import a photo', error);
      throw createApiError('invalid_photo', { message: IMPORT_FAILURE_MESSAGE });
    });
  const hashes = union(readHashes(context, target), [hash]);
  // Older Android pickers ignore the limit on a selection.
  if (hashes.length > LIMITS.photosPerField) {
    throw createApiError('invalid_input', { message: FULL_FIELD_MESSAGE });
  }
  context.store.setState({ lostPick: null });
  await updateDraft(context, target.localId, { values: { [target.fieldKey]: hashes } });
}

/** Sequential, to bound memory use. The first failure is thrown after all images were tried. */
async function addPickedPhotos(
  context: EngineContext,
  target: PhotoTarget,
  sourceUris: string[],
): Promise<void> {
  const errors: unknown[] = [];
  for (const sourceUri of sourceUris) {
    await addPhoto(context, target, sourceUri).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function completePick(
  context: EngineContext,
  target: PhotoTarget,
  selection: Promise<string[]>,
): Promise<void> {
  try {
    await addPickedPhotos(context, target, await selection);
  } finally {
    await updateDraft(context, target.localId, { pendingPhotoFieldKey: null });
  }
}

export async function pickPhotos(context: EngineContext, target: PhotoTarget): Promise<void> {
  // Stored first, because Android may destroy the app while the picker is open.
  await updateDraft(context, target.localId, { pendingPhotoFieldKey: target.fieldKey });
  const maxCount = LIMITS.photosPerField - readHashes(context, target).length;
  await completePick(context, target, context.services.gallery.pickImages(maxCount));
}

/** Completes a pick that an earlier launch started. Resolves with its draft's `localId`, if any. */
export async function recoverPendingPhotos(context: EngineContext): Promise<string | undefined> {
  const { reports } = context.store.getState();
  const draft = reports.find((report) => report.pendingPhotoFieldKey !== null);
  if (!draft?.pendingPhotoFieldKey) {
    return undefined;
  }
  const target = { localId: draft.localId, fieldKey: draft.pendingPhotoFieldKey };
  const selection = context.services.gallery.takePendingImages();
  await completePick(context, target, selection);
  // The picker keeps its result only if the process survived. Low memory ends the process too.
  if ((await selection).length === 0) {
    context.store.setState({ lostPick: target });
  }
  return draft.localId;
}
