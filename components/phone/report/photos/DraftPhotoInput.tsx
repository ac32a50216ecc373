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
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useAddPhotos } from '@/hooks/phone/photos';
import { showErrorToast } from '@/lib/toasts';

import { CameraModal } from './CameraModal';
import { PendingThumbnail } from './PhotoImage';
import { PhotoThumbnails } from './PhotoThumbnails';

export function DraftPhotoInput(props: AnswerInputProps & { localId: string }) {
  const { localId, field, value, error, onChange } = props;
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { camera } = usePhoneServices();
  const { addCapturedPhoto, pickFromGallery, isAdding, wasPickLost } = useAddPhotos({
    localId,
    fieldKey: field.key,
  });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const hashes = readStrings(value);
  const settingsAction = {
    label: formatMessage('photo.openSettings'),
    onPress: () => void Linking.openSettings().catch(showErrorToast),
  };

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
    <Field {...getFieldProps(props)} hint={describePhotoCount(hashes.length, formatter)}>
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
        <Banner action={settingsAction}>{formatMessage('photo.cameraDenied')}</Banner>
      )}
      {wasPickLost && <Banner>{formatMessage('photo.pickLost')}</Banner>}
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
