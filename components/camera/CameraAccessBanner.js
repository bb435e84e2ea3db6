import { useDevice } from '../../contexts/DeviceContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useAction } from '../../hooks/useAction.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';

export default function CameraAccessBanner({ access }) {
  const device = useDevice();
  const { store } = useWorkspace();
  const [openSettings] = useAction(async () => {
    // iOS restarts the app when a permission changes.
    await store.persist();
    await device.openSettings();
  });

  if (access === 'unavailable') {
    return (
      <Banner
        icon="videocam-off-outline"
        title="No camera is available"
        message="You can choose photos from the library instead."
      />
    );
  }
  if (access !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      title="Camera access is off"
      message="Skinloupe needs the camera to photograph your client. Allow it in Settings, or choose photos from the library."
    >
      <Button
        label="Open Settings"
        icon="settings-outline"
        variant="secondary"
        onPress={openSettings}
      />
    </Banner>
  );
}
