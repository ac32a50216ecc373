import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../../phone/photoSources';

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (picture === undefined) {
        throw new Error('takePicture requires a mounted CameraView');
      }
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const expoCamera: Camera = {
  requestPermission: async () => (await CameraPermissions.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
