import { LIMITS } from '@crewdocket/domain/limits';
import { useCallback, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FullScreenModal } from '@/components/shared/report/FullScreenModal';
import { describePhotoCount } from '@/components/shared/report/inputs/photoTiles';
import { TopBarButton } from '@/components/shared/shell/TopBarButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import type { ViewfinderHandle } from '@/services/phone/photoSources';

interface CameraModalProps {
  title: string;
  photoCount: number;
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

/** Stays open until Done, even once the field is full, so no press of the shutter hits the form. */
export function CameraModal({ title, photoCount, onCapture, onClose }: CameraModalProps) {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { camera } = usePhoneServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleError = () => setStatus('failed');
  const isBusy = status === 'starting' || status === 'capturing';
  const isFull = photoCount >= LIMITS.photosPerField;

  function takePhoto(): void {
    setStatus('capturing');
    viewfinderRef.current?.takePicture().then(onCapture).then(handleReady, handleError);
  }

  return (
    <FullScreenModal
      title={title}
      subtitle={describePhotoCount(photoCount, formatter)}
      actions={
        <>
          <TopBarButton
            icon={isTorchOn ? 'zap' : 'zap-off'}
            label={isTorchOn ? formatMessage('photo.torchOff') : formatMessage('photo.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          {/* Unmounting the camera would discard the picture that it is taking. */}
          <Button
            small
            label={formatMessage('common.done')}
            icon="check"
            variant="light"
            loading={status === 'capturing'}
            onPress={onClose}
          />
        </>
      }
      onRequestClose={onClose}
    >
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={handleReady}
          onError={handleError}
        />
      </View>
      {status === 'failed' && <Banner tone="danger">{formatMessage('photo.captureFailed')}</Banner>}
      {isFull && <Banner tone="success">{formatMessage('photo.fieldFull')}</Banner>}
      <Touchable
        aria-label={formatMessage('photo.take')}
        disabled={isBusy || isFull}
        style={styles.shutter}
        onPress={takePhoto}
      >
        {isBusy && <ActivityIndicator aria-hidden color={BRAND.navy} />}
      </Touchable>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: BRAND.scrim,
  },
  shutter: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 5,
    borderColor: BRAND.onBrandMuted,
    backgroundColor: BRAND.onBrand,
  },
});
