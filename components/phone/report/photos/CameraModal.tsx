import { useCallback, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FullScreenModal } from '@/components/shared/report/FullScreenModal';
import { TopBarButton } from '@/components/shared/shell/TopBarButton';
import { Banner } from '@/components/ui/Banner';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, RADII } from '@/constants/theme';
import { usePhoneServices } from '@/contexts/ServicesContext';
import type { ViewfinderHandle } from '@/services/phone/photoSources';

interface CameraModalProps {
  title: string;
  onCapture: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ title, onCapture, onClose }: CameraModalProps) {
  const { camera } = usePhoneServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleError = () => setStatus('failed');
  const isBusy = status === 'starting' || status === 'capturing';

  function takePhoto(): void {
    setStatus('capturing');
    viewfinderRef.current?.takePicture().then((uri) => {
      onCapture(uri);
      onClose();
    }, handleError);
  }

  return (
    <FullScreenModal
      title={title}
      actions={
        <>
          <TopBarButton
            icon={isTorchOn ? 'zap' : 'zap-off'}
            label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <TopBarButton icon="x" label="Close" onPress={onClose} />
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
      {status === 'failed' && (
        <Banner tone="danger">The camera did not work. Try again, or use the gallery.</Banner>
      )}
      <Touchable
        aria-label="Take photo"
        disabled={isBusy}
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
