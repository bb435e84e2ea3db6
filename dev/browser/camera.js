import { camera as phoneCamera } from '../../device/camera.js';
import { PHOTO_ASPECT_RATIO } from '../../domain/photos.js';

const WARM_UP_FRAME_COUNT = 4;

async function checkAccess(getPermission) {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput') ? getPermission() : 'unavailable';
}

/** A phone's picture matches its 3:4 preview, so the webcam's wider frame is cropped to that. */
async function takePicture() {
  const video = document.querySelector('video');
  // A webcam reports ready before it has a frame, and its first frames are black.
  for (let count = 0; count < WARM_UP_FRAME_COUNT; count += 1) {
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  }
  const { videoWidth, videoHeight } = video;
  const width = Math.min(videoWidth, videoHeight * PHOTO_ASPECT_RATIO);
  const canvas = new OffscreenCanvas(width, width / PHOTO_ASPECT_RATIO);
  canvas
    .getContext('2d')
    .drawImage(video, (canvas.width - videoWidth) / 2, (canvas.height - videoHeight) / 2);
  return URL.createObjectURL(await canvas.convertToBlob());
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
