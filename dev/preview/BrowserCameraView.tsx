import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraViewProps } from '../../src/services/device';

/** A test puts an image URL under this localStorage key to show the camera a barcode. */
const CAMERA_IMAGE_KEY = 'cameraImage';

const ROOF_SCENE = `<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="2400" viewBox="0 0 300 400">
  <path d="M0 0H300V400H0Z" fill="#a9d3f5"/><circle cx="228" cy="78" r="30" fill="#f7b32b"/>
  <path d="M20 150H280L340 400H-40Z" fill="#8a5a44"/><path d="M56 176H244L276 340H24Z" fill="#17498f"/>
  <path d="M103 176L87 340M150 176V340M197 176L213 340M41 252H259" stroke="#d9e4f5" stroke-width="3"/>
</svg>`;

function getCameraImage(): string {
  return (
    localStorage.getItem(CAMERA_IMAGE_KEY) ??
    `data:image/svg+xml;base64,${btoa(ROOF_SCENE)}`
  );
}

export function BrowserCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(
    ref,
    () => ({ capturePhoto: async () => getCameraImage() }),
    [],
  );
  useEffect(() => onReady(), [onReady]);
  return (
    <Image
      source={{ uri: getCameraImage() }}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
