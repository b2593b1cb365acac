import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '..';
import { getFileUri } from './directories';

/** The library reports a missing camera and one that it has not yet found in the same way. */
const DEVICE_TIMEOUT_MS = 5000;

export function NativeCameraView({
  ref,
  isActive,
  isTorchOn,
  purpose,
  onReady,
  onError,
}: CameraViewProps) {
  const device = useCameraDevice('back');
  const [isStarted, setIsStarted] = useState(false);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    qualityPrioritization:
      purpose === 'scan' && device?.supportsSpeedQualityPrioritization
        ? 'speed'
        : 'balanced',
  });
  const outputs = useMemo(() => [photoOutput], [photoOutput]);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: 'off', enableShutterSound: purpose === 'photo' },
          {},
        );
        return getFileUri(filePath);
      },
    }),
    [photoOutput, purpose],
  );

  useEffect(() => {
    const timer = device ? undefined : setTimeout(onError, DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, onError]);

  if (!device) {
    return null;
  }
  // Android rejects any torch mode, off included, until the camera runs and unless it has a torch.
  const canSetTorch = isStarted && isActive && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={outputs}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setIsStarted(true);
        onReady();
      }}
      onStopped={() => setIsStarted(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
