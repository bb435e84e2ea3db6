import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../contexts/DialogContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useUploadFailure } from '../../hooks/useSyncQueue.js';
import { palette, radii, spacing, tones } from '../../utils/theme.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

function UploadWarning({ cause }) {
  const { sync } = useWorkspace();
  const showDialog = useDialog();
  const [explainFailure] = useAction(async () => {
    const shouldRetry = await showDialog({
      title: 'This photo has not uploaded',
      message: `${cause}\n\nIt is kept on this phone.`,
      confirmLabel: 'Retry',
    });
    if (shouldRetry) await sync.retryFailed();
  });
  return (
    <Touchable aria-label="Upload failed" style={styles.corner} onPress={explainFailure}>
      <View style={[styles.capsule, styles.warning]}>
        <Icon name="warning" size={16} color={palette.onPrimary} />
      </View>
    </Touchable>
  );
}

/** A photo's upload state, over the upper corner of its tile. */
export default function UploadIndicator({ photo }) {
  const cause = useUploadFailure(photo);
  if (cause) return <UploadWarning cause={cause} />;
  const isUploaded = photo.uploadState === 'uploaded';
  const { foreground } = tones[isUploaded ? 'success' : 'warning'];
  return (
    <View
      role="img"
      aria-label={isUploaded ? 'Uploaded' : 'Pending'}
      accessible
      style={[styles.corner, styles.passive]}
    >
      <View style={styles.capsule}>
        {isUploaded ? (
          <Icon name="cloud-done-outline" size={13} color={foreground} />
        ) : (
          <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.2}>
            Pending
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: spacing.xs,
  },
  passive: { pointerEvents: 'none' },
  capsule: {
    paddingHorizontal: 5,
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
    backgroundColor: palette.surface,
  },
  warning: { paddingVertical: spacing.xs, backgroundColor: palette.danger },
});
