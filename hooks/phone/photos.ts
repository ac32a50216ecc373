import { reportsApi } from '@crewdocket/domain/api/reports';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { createErrorLogger } from '@/lib/phone/errorLog';
import {
  addPhoto,
  pickPhotos,
  recoverPendingPhotos,
  type PhotoTarget,
} from '@/lib/phone/reports/draftPhotos';
import { showErrorToast } from '@/lib/toasts';

export interface PhotoReference {
  hash: string;
  /** The server's id of the report, from which a photo that is not on the phone is downloaded. */
  reportId?: string;
}

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** `data` is null when the photo is neither on the phone nor part of a received report. */
export function usePhotoUri({ hash, reportId }: PhotoReference, size: 'thumbnail' | 'full') {
  const { api, services, userId } = useEngine();

  async function loadUri(signal: AbortSignal): Promise<string | null> {
    const localUri = await services.photoFiles.getPhotoUri(userId, hash);
    if (localUri !== null || reportId === undefined) {
      return localUri;
    }
    const input = { params: { id: reportId, hash }, query: { size } };
    return readAsDataUri(await api.request(reportsApi.getPhoto, input, { signal }));
  }

  return useQuery({
    queryKey: ['photoUri', hash, reportId, size],
    queryFn: ({ signal }) => loadUri(signal),
    staleTime: Infinity,
  });
}

export function useAddPhotos(target: PhotoTarget) {
  const engine = useEngine();
  const options = { mutationKey: ['addPhotos', target.localId], onError: showErrorToast };
  const capture = useMutation({
    ...options,
    mutationFn: (sourceUri: string) => addPhoto(engine, target, sourceUri),
  });
  const pick = useMutation({ ...options, mutationFn: () => pickPhotos(engine, target) });
  return {
    addCapturedPhoto: capture.mutateAsync,
    pickFromGallery: pick.mutate,
    isAdding: capture.isPending || pick.isPending,
    wasPickLost: useEngineState(({ lostPick }) => isEqual(lostPick, target)),
  };
}

export function useIsAddingPhotos(localId: string): boolean {
  return useIsMutating({ mutationKey: ['addPhotos', localId] }) > 0;
}

/**
 * Returns the user to the draft whose photo picker was open when Android destroyed the app. After
 * that, no temporary file of an earlier launch is needed.
 */
export function usePendingPhotoRecovery(): void {
  const engine = useEngine();
  const router = useRouter();
  useEffect(() => {
    function openDraft(localId: string | undefined): void {
      if (localId !== undefined) {
        router.navigate(`/reports/${localId}`);
      }
    }

    recoverPendingPhotos(engine)
      .then(openDraft, showErrorToast)
      .then(engine.services.deleteTemporaryFiles)
      .catch(createErrorLogger(engine.services, 'Delete temporary files'));
  }, [engine, router]);
}
