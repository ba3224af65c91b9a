import { useState } from 'react';
import { Platform } from 'react-native';

import { clamp } from '@/lib/geometry';

/** The approximate magnification at a zoom level of 1. */
const MAX_MAGNIFICATION = 8;

export interface CameraSettings {
  /** The slider's position, from 0 to 1. */
  zoomLevel: number;
  /** The value for the camera's `zoom` prop. */
  cameraZoom: number;
  isFlashOn: boolean;
  setZoomLevel: (level: number) => void;
  /** Multiplies the magnification by `factor`, as a pinch does. */
  scaleZoom: (factor: number) => void;
  toggleFlash: () => void;
}

/**
 * iOS magnifies by `maximum ** zoom`, where the maximum exceeds 100. Android magnifies by
 * `maximum * zoom`, where the maximum is about 10, so values below 0.1 have no effect.
 */
function convertToCameraZoom(level: number): number {
  if (level === 0) return 0;
  return Platform.OS === 'ios' ? level * 0.4 : 0.1 + level * 0.7;
}

export function useCameraSettings(): CameraSettings {
  const [zoomLevel, setZoomLevel] = useState(0);
  const [isFlashOn, setIsFlashOn] = useState(false);
  return {
    zoomLevel,
    cameraZoom: convertToCameraZoom(zoomLevel),
    isFlashOn,
    setZoomLevel,
    scaleZoom: (factor) =>
      setZoomLevel((level) => clamp(level + Math.log(factor) / Math.log(MAX_MAGNIFICATION), 0, 1)),
    toggleFlash: () => setIsFlashOn((wasOn) => !wasOn),
  };
}
