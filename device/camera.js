import { Camera, CameraView } from 'expo-camera';

export const camera = {
  Preview: CameraView,

  /** Returns 'granted', 'denied', 'undetermined' or, without a camera, 'unavailable'. */
  getAccess: async () => (await Camera.getCameraPermissionsAsync()).status,

  /** Ignores `canAskAgain`, which Android reports as false for "Ask every time". */
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).status,

  /** Takes a picture with a mounted `Preview`, and returns its URI. */
  takePicture: async (cameraView) => (await cameraView.takePictureAsync({ quality: 0.95 })).uri,
};
