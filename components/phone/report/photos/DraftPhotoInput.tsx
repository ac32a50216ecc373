import { LIMITS } from '@crewdocket/domain/limits';
import { readStrings } from '@crewdocket/domain/rules/answers';
import { without } from 'es-toolkit/array/without';
import { useState } from 'react';
import { Keyboard, Linking } from 'react-native';

import {
  getFieldProps,
  type AnswerInputProps,
} from '@/components/shared/report/inputs/answerInputProps';
import {
  describePhotoCount,
  PhotoSourceTiles,
  type PhotoSource,
} from '@/components/shared/report/inputs/photoTiles';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useAddPhotos } from '@/hooks/phone/photos';
import { showErrorToast } from '@/lib/toasts';

import { CameraModal } from './CameraModal';
import { PendingThumbnail } from './PhotoImage';
import { PhotoThumbnails } from './PhotoThumbnails';

const SETTINGS_ACTION = {
  label: 'Open Settings',
  onPress: () => void Linking.openSettings().catch(showErrorToast),
};

export function DraftPhotoInput(props: AnswerInputProps & { localId: string }) {
  const { localId, field, value, error, onChange } = props;
  const { camera } = usePhoneServices();
  const { addCapturedPhoto, pickFromGallery, isAdding, wasPickLost } = useAddPhotos({
    localId,
    fieldKey: field.key,
  });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const hashes = readStrings(value);

  async function openSource(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    if (source === 'camera') {
      const isGranted = await camera.requestPermission();
      setIsCameraDenied(!isGranted);
      setIsCameraOpen(isGranted);
    } else {
      setIsCameraDenied(false);
      pickFromGallery();
    }
  }

  return (
    <Field {...getFieldProps(props)} hint={describePhotoCount(hashes.length)}>
      <Row wrap role="group" aria-label={field.label}>
        <PhotoThumbnails hashes={hashes} onRemove={(hash) => onChange(without(hashes, hash))} />
        {isAdding && <PendingThumbnail />}
        {!isAdding && hashes.length < LIMITS.photosPerField && (
          <PhotoSourceTiles
            isInvalid={error !== undefined}
            onSelect={(source) => void openSource(source).catch(showErrorToast)}
          />
        )}
      </Row>
      {isCameraDenied && (
        <Banner action={SETTINGS_ACTION}>
          Crewdocket may not use the camera. Allow it in Settings to take photos for reports.
        </Banner>
      )}
      {wasPickLost && (
        <Banner>The phone closed the app while you chose photos. Choose them again.</Banner>
      )}
      {isCameraOpen && (
        <CameraModal
          title={field.label}
          photoCount={hashes.length}
          onCapture={addCapturedPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Field>
  );
}
