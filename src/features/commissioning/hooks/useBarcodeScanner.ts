import { useEffect, useRef, useState } from 'react';
import { Vibration } from 'react-native';
import type { CameraHandle } from '../../../services/device';
import { useDeviceServices } from '../../../shared/hooks';
import { decodeBarcode, FRAME_DIMENSION } from '../utils/decodeBarcode';

/** The pause between frames, in which the JavaScript thread handles touches. */
const FRAME_INTERVAL_MS = 150;
/** A label is reported again only after this many frames without it. */
const ABSENT_FRAME_LIMIT = 8;
const FAILED_FRAME_LIMIT = 5;
const VIBRATION_MS = 60;

function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Decodes frames from cameraRef while it is ready, and calls onScan once for each label that comes into view. */
export function useBarcodeScanner(onScan: (text: string) => unknown) {
  const { images } = useDeviceServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [failedFrameCount, setFailedFrameCount] = useState(0);
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  useEffect(() => {
    let isActive = isReady;
    let textInView: string | null = null;
    let absentFrameCount = 0;

    const readFrame = async () => {
      try {
        const uri = await cameraRef.current?.capturePhoto();
        const frame =
          uri && (await images.consumeAsGrayscale(uri, FRAME_DIMENSION));
        setFailedFrameCount(0);
        return frame && isActive
          ? decodeBarcode(frame, () => waitForTimeout(0))
          : null;
      } catch {
        setFailedFrameCount(count => count + 1);
        return null;
      }
    };

    const scanFrames = async () => {
      while (isActive) {
        const text = await readFrame();
        absentFrameCount = text ? 0 : absentFrameCount + 1;
        if (isActive && text && text !== textInView) {
          textInView = text;
          Vibration.vibrate(VIBRATION_MS);
          await onScanRef.current(text);
        } else if (absentFrameCount >= ABSENT_FRAME_LIMIT) {
          textInView = null;
        }
        await waitForTimeout(FRAME_INTERVAL_MS);
      }
    };

    scanFrames();
    return () => {
      isActive = false;
    };
  }, [images, isReady]);

  return {
    cameraRef,
    setIsReady,
    isFailing: failedFrameCount >= FAILED_FRAME_LIMIT,
  };
}
