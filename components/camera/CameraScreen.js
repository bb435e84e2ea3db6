import { useNavigation } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { MAX_EXTRA_PHOTOS } from '../../domain/limits.js';
import { ANGLES, describeSlot, findMainPhoto, listExtraPhotos } from '../../domain/photos.js';
import { findGhostPhoto } from '../../domain/progress.js';
import { useAction } from '../../hooks/useAction.js';
import { useCameraAccess } from '../../hooks/useCameraAccess.js';
import { useHistory } from '../../hooks/useVisits.js';
import { palette, spacing } from '../../utils/theme.js';
import DarkScreen, { DarkButton } from '../ui/DarkScreen.js';
import { navigateBack } from '../ui/Header.js';
import { Row } from '../ui/Layout.js';
import Screen, { ScrollBody } from '../ui/Screen.js';
import Text from '../ui/Text.js';
import AngleStrip from './AngleStrip.js';
import CameraAccessBanner from './CameraAccessBanner.js';
import ShutterButton from './ShutterButton.js';
import Viewfinder from './Viewfinder.js';

const GHOST_LEVELS = {
  on: { icon: 'layers', opacity: 0.45, next: 'dim' },
  dim: { icon: 'layers-outline', opacity: 0.2, next: 'off' },
  off: { icon: 'eye-off-outline', opacity: 0, next: 'on' },
};

export default function CameraScreen({ client, visit: { session, photos }, initialSlot }) {
  const device = useDevice();
  const navigation = useNavigation();
  const { photoEditor } = useWorkspace();
  const history = useHistory(client.id) ?? [];
  const [access] = useCameraAccess();
  const cameraRef = useRef(null);
  const [previewStatus, setPreviewStatus] = useState('starting');
  const [slot, setSlot] = useState(initialSlot);
  const [facing, setFacing] = useState('back');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [ghostLevel, setGhostLevel] = useState('on');

  const ghostPhoto = slot.isExtra ? undefined : findGhostPhoto(history, session.id, slot);
  const findPhoto = (angle) =>
    slot.isExtra ? undefined : findMainPhoto(photos, slot.phase, angle);
  const [isRetake] = useState(() => findPhoto(initialSlot.angle) !== undefined);
  const selectAngle = (angle) => setSlot({ ...slot, angle });

  function advanceAngle() {
    const angles = Object.keys(ANGLES);
    const nextAngle = angles
      .slice(angles.indexOf(slot.angle) + 1)
      .find((angle) => !findPhoto(angle));
    if (nextAngle && !isRetake) selectAngle(nextAngle);
    // The user may have closed the camera while the last shot was being saved.
    else if (navigation.isFocused()) navigateBack();
  }

  const [takePhoto, isCapturing] = useAction(async () => {
    device.playImpactHaptic();
    const uri = await device.camera.takePicture(cameraRef.current);
    await photoEditor
      .addPhoto({ sessionId: session.id, slot, uri })
      .finally(() => device.discardFile(uri));

    if (!slot.isExtra) advanceAngle();
  });

  if (access === 'denied' || previewStatus === 'failed') {
    return (
      <Screen title="Camera">
        <ScrollBody>
          <CameraAccessBanner access={access === 'denied' ? access : 'unavailable'} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <DarkScreen title={describeSlot(slot)} subtitle={client.name}>
      <Viewfinder
        ref={cameraRef}
        angle={slot.angle}
        isExtra={slot.isExtra}
        ghostPhoto={ghostPhoto}
        ghostOpacity={GHOST_LEVELS[ghostLevel].opacity}
        facing={facing}
        enableTorch={isTorchOn}
        onCameraReady={() => setPreviewStatus((status) => (status === 'failed' ? status : 'ready'))}
        onMountError={() => setPreviewStatus('failed')}
      />
      <Text variant="label" color={palette.onDark} align="center" maxFontSizeMultiplier={1.3}>
        {slot.isExtra
          ? `Move in close · ${listExtraPhotos(photos).length} of ${MAX_EXTRA_PHOTOS} close-ups taken`
          : ANGLES[slot.angle].instruction}
      </Text>
      <AngleStrip value={slot.angle} findPhoto={findPhoto} onChange={selectAngle} />
      <Row gap="xxs" style={styles.controls}>
        <DarkButton
          icon={GHOST_LEVELS[ghostLevel].icon}
          caption="Ghost"
          label={`Ghost ${ghostLevel}`}
          isDisabled={!ghostPhoto}
          style={styles.control}
          onPress={() => setGhostLevel(GHOST_LEVELS[ghostLevel].next)}
        />
        <DarkButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          caption="Torch"
          isDisabled={facing === 'front'}
          style={styles.control}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <ShutterButton
          label={`Take ${slot.angle} photo`}
          isBusy={isCapturing || previewStatus !== 'ready'}
          onPress={takePhoto}
        />
        <DarkButton
          icon="camera-reverse-outline"
          caption="Switch"
          label="Switch camera"
          style={styles.control}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
        <DarkButton
          icon={slot.isExtra ? 'checkmark' : 'play-skip-forward-outline'}
          caption={slot.isExtra ? 'Done' : 'Skip'}
          isDisabled={isCapturing}
          style={styles.control}
          onPress={slot.isExtra ? navigateBack : advanceAngle}
        />
      </Row>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  control: { flex: 1 },
});
