import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Gradient } from '../../src/components/Gradient';
import type { CameraViewProps } from '../../src/services/CameraViewProps';
import { useTheme } from '../../src/theme/theme';

class FakeCameraHardware {
  isRunning = false;
  isTorchOn = false;
  /** The result of the next capture. */
  photoPath = '/cache/capture.jpg';
  /** When set, the next session fails with it. */
  sessionError: Error | null = null;

  async capturePhoto(): Promise<string> {
    if (!this.isRunning) {
      throw new Error('capturePhoto requires a running camera session');
    }
    return this.photoPath;
  }
}

function Landscape() {
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Gradient topColor="successSurface" bottomColor="surface" />
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Path d="M0 84L22 74L41 82L68 70L100 83V100H0Z" fill={colors.tileTop} />
        <Path d="M0 92Q30 82 55 90T100 88V100H0Z" fill={colors.tileBottom} />
      </Svg>
    </View>
  );
}

/** Tests and scenarios read and set `services.CameraView.hardware`. */
export function createFakeCameraView() {
  const hardware = new FakeCameraHardware();

  function FakeCameraView({
    ref,
    isActive,
    isTorchOn,
    onError,
  }: CameraViewProps) {
    useImperativeHandle(ref, () => hardware);

    useEffect(() => {
      if (isActive && hardware.sessionError !== null) {
        onError(hardware.sessionError);
      }
    }, [isActive, onError]);

    useEffect(() => {
      hardware.isRunning = isActive && hardware.sessionError === null;
      hardware.isTorchOn = hardware.isRunning && isTorchOn;
      return () => {
        hardware.isRunning = false;
        hardware.isTorchOn = false;
      };
    }, [isActive, isTorchOn]);

    return isActive ? <Landscape /> : null;
  }

  return Object.assign(FakeCameraView, { hardware });
}
