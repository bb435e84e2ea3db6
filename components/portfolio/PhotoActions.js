import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDialog } from '../../contexts/DialogContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { getPhotoFileStem } from '../../domain/photos.js';
import { canAddPhotos } from '../../domain/session.js';
import { useAction } from '../../hooks/useAction.js';
import { useCameraAccess } from '../../hooks/useCameraAccess.js';
import { getCameraHref } from '../camera/cameraHref.js';
import { DarkButton } from '../ui/DarkScreen.js';
import { navigateBack } from '../ui/Header.js';
import { Row } from '../ui/Layout.js';
import RelabelSheet from './RelabelSheet.js';

/** `neighborId` is the photo to show after this one is deleted. */
export default function PhotoActions({ photo, session, neighborId, onShowPhoto }) {
  const { photoEditor, photoCache, sharing } = useWorkspace();
  const showDialog = useDialog();
  const [, requestCameraAccess] = useCameraAccess();
  const [isRelabeling, setIsRelabeling] = useState(false);
  const [runAction, isBusy] = useAction((action) => action());

  async function retakePhoto() {
    await requestCameraAccess();
    router.replace(getCameraHref(session.id, photo));
  }

  const transformPhoto = async (transform) =>
    onShowPhoto(await photoEditor.transformPhoto(photo, transform));

  async function sharePhoto() {
    const fileName = `${getPhotoFileStem(photo, session.sessionDate)}.jpg`;
    const bytes = await photoCache.loadPhoto(photo, 'full');
    await sharing.shareBytes({ fileName, bytes, mimeType: 'image/jpeg' });
  }

  async function deletePhoto() {
    const isConfirmed = await showDialog({
      title: 'Delete this photo?',
      message: 'It is removed from this phone and the server. This can’t be undone.',
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (neighborId) onShowPhoto(neighborId);
    else navigateBack();
    await photoEditor.deletePhoto(photo);
  }

  const canRetake = !photo.isExtra && canAddPhotos(session, photo.phase);
  const buttons = [
    canRetake && { caption: 'Retake', icon: 'camera-outline', action: retakePhoto },
    { caption: 'Relabel', icon: 'pricetag-outline', action: () => setIsRelabeling(true) },
    {
      caption: 'Rotate',
      icon: 'refresh-outline',
      action: () => transformPhoto({ isRotated: true }),
    },
    {
      caption: 'Flip',
      icon: 'swap-horizontal-outline',
      action: () => transformPhoto({ isFlipped: true }),
    },
    { caption: 'Share', icon: 'share-outline', action: sharePhoto },
    { caption: 'Delete', icon: 'trash-outline', action: deletePhoto },
  ].filter(Boolean);

  return (
    <Row gap="xxs" style={styles.toolbar}>
      {buttons.map(({ caption, icon, action }) => (
        <DarkButton
          key={caption}
          caption={caption}
          icon={icon}
          isDisabled={isBusy}
          style={styles.button}
          onPress={() => runAction(action)}
        />
      ))}
      {isRelabeling && <RelabelSheet photo={photo} onClose={() => setIsRelabeling(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { alignSelf: 'center', width: '100%', maxWidth: 480 },
  button: { flex: 1 },
});
