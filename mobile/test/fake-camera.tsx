import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** The device behind the fake of expo-camera. */
export const cameraDevice = {
  permissionStatus: 'granted',
  takePictureAsync: jest.fn(async () => ({ uri: 'file:///cache/camera.jpg' })),
};

export function useCameraPermissions() {
  const [status, setStatus] = useState(cameraDevice.permissionStatus);
  const requestPermission = async () => setStatus('granted');
  const refreshPermission = async () => setStatus(cameraDevice.permissionStatus);
  return [{ status, canAskAgain: true }, requestPermission, refreshPermission];
}

export function CameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => cameraDevice);
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return <View testID="camera" {...props} />;
}
