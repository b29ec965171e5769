import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/CameraViewProps';
import { logError } from '../../utils/logError';
import { captureUprightJpeg } from './captureUprightJpeg';

export function PhoneCameraView({
  ref,
  isActive,
  isTorchOn,
  onError,
}: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!isRunning) {
        throw new Error('capturePhoto requires a running camera session');
      }
      return captureUprightJpeg(photoOutput);
    },
  }));

  // The library applies its `torchMode` prop before the session starts, and
  // reports a torch failure to `onError` as though the session had failed.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch((error: unknown) =>
          logError('CameraController.setTorchMode', error),
        );
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="cover"
      // Android's default SurfaceView supports neither opacity nor layering.
      implementationMode="compatible"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
