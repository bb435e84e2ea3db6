import { camera as phoneCamera } from '../../device/camera.js';

const RETRY_INTERVAL_MS = 100;
const MAX_ATTEMPTS = 30;

async function checkAccess(getPermission) {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput') ? getPermission() : 'unavailable';
}

/** A webcam reports ready before it has a frame. */
async function takePicture(cameraView, attemptCount = 1) {
  try {
    return await phoneCamera.takePicture(cameraView);
  } catch (error) {
    if (attemptCount === MAX_ATTEMPTS) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
    return takePicture(cameraView, attemptCount + 1);
  }
}

/** A webcam is always mirrored, but a phone mirrors only its front camera. */
function Preview(props) {
  const transform = props.facing === 'front' ? 'scaleX(-1)' : 'none';
  return (
    <>
      <style>{`video { transform: ${transform} !important }`}</style>
      <phoneCamera.Preview {...props} />
    </>
  );
}

export const camera = {
  Preview,
  getAccess: () => checkAccess(phoneCamera.getAccess),
  requestAccess: () => checkAccess(phoneCamera.requestAccess),
  takePicture,
};
