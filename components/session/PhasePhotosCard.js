import { router } from 'expo-router';
import { useState } from 'react';
import { useToast } from '../../contexts/ToastContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { hasConsent } from '../../domain/consent.js';
import {
  ANGLES,
  findMainPhoto,
  listExtraPhotos,
  listFreeSlots,
  PHOTO_LIMIT_MESSAGE,
} from '../../domain/photos.js';
import { canAddPhotos } from '../../domain/session.js';
import { useAction } from '../../hooks/useAction.js';
import { useCameraAccess } from '../../hooks/useCameraAccess.js';
import CameraAccessBanner from '../camera/CameraAccessBanner.js';
import { getCameraHref } from '../camera/cameraHref.js';
import ConsentPrompt from '../clients/ConsentPrompt.js';
import PhotoGrid from '../portfolio/PhotoGrid.js';
import PhotoTile, { EmptyPhotoTile } from '../portfolio/PhotoTile.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';

export default function PhasePhotosCard({ client, visit: { session, photos }, phase }) {
  const { photoImport } = useWorkspace();
  const showToast = useToast();
  const [cameraAccess, requestCameraAccess] = useCameraAccess();
  const [importFailures, setImportFailures] = useState([]);
  const [nextSlot] = listFreeSlots(photos, phase);
  const needsMainPhoto = nextSlot !== undefined && !nextSlot.isExtra;
  const canAdd = canAddPhotos(session, phase);

  const [openCamera] = useAction(async (slot) => {
    if (!slot) showToast(PHOTO_LIMIT_MESSAGE);
    else if (await requestCameraAccess()) router.navigate(getCameraHref(session.id, slot));
  });
  const [importPhotos, isImporting] = useAction(async () => {
    setImportFailures(await photoImport.importFromLibrary({ sessionId: session.id, phase }));
  });

  function renderAngle(angle) {
    const photo = findMainPhoto(photos, phase, angle);
    if (photo) return <PhotoTile key={angle} photo={photo} caption={ANGLES[angle].label} />;
    const slot = { phase, angle, isExtra: false };
    return (
      <EmptyPhotoTile
        key={angle}
        angle={angle}
        onPress={canAdd ? () => openCamera(slot) : undefined}
      />
    );
  }

  if (!hasConsent(client)) {
    return (
      <Card>
        <ConsentPrompt client={client} />
      </Card>
    );
  }
  return (
    <Card>
      <PhotoGrid>
        {Object.keys(ANGLES).map(renderAngle)}
        {listExtraPhotos(photos)
          .filter((photo) => photo.phase === phase)
          .map((photo) => (
            <PhotoTile key={photo.id} photo={photo} caption="Close-up" />
          ))}
      </PhotoGrid>
      {importFailures.length > 0 && <Banner tone="danger" message={importFailures} />}
      {canAdd && (
        <>
          <CameraAccessBanner access={cameraAccess} />
          <Button
            label={needsMainPhoto ? 'Take photos' : 'Add close-ups'}
            icon="camera-outline"
            variant={needsMainPhoto ? 'primary' : 'secondary'}
            isDisabled={cameraAccess === 'unavailable'}
            onPress={() => openCamera(nextSlot)}
          />
          <Button
            label="Choose from library"
            icon="images-outline"
            variant="secondary"
            isBusy={isImporting}
            onPress={importPhotos}
          />
        </>
      )}
    </Card>
  );
}
