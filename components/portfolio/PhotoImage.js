import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../contexts/WorkspaceContext.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { palette, spacing } from '../../utils/theme.js';
import Icon from '../ui/Icon.js';
import { Column } from '../ui/Layout.js';
import Text from '../ui/Text.js';

function ImageLayer({ uri, label = '', contentFit }) {
  // A disk cache would hold the decrypted picture. Downscaling would blur a zoomed one.
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessibilityLabel={label}
      contentFit={contentFit}
      cachePolicy="memory"
      allowDownscaling={contentFit === 'cover'}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

function FullSizeLayer({ photo, contentFit }) {
  const { uri } = usePhotoUri(photo, 'full');
  return uri ? <ImageLayer uri={uri} contentFit={contentFit} /> : null;
}

function UnavailableNotice({ photo }) {
  const isOnline = useIsOnline();
  const downloadMessage = isOnline ? 'Couldn’t download' : 'Not on this phone';
  return (
    <Column gap="xs" style={[StyleSheet.absoluteFill, styles.notice]}>
      <Icon name="cloud-offline-outline" color={palette.textSecondary} />
      <Text variant="badge" align="center" maxFontSizeMultiplier={1.2}>
        {photo.uploadState === 'pending' ? 'Still on another phone' : downloadMessage}
      </Text>
    </Column>
  );
}

/** Fills its parent with the preview. With `isFullSize`, the full picture loads over it. */
export default function PhotoImage({ photo, label, contentFit = 'cover', isFullSize = false }) {
  const { uri, isUnavailable } = usePhotoUri(photo, 'preview');
  if (isUnavailable) return <UnavailableNotice photo={photo} />;
  return (
    <>
      <ImageLayer uri={uri} label={label} contentFit={contentFit} />
      {isFullSize && <FullSizeLayer photo={photo} contentFit={contentFit} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: palette.inset,
  },
});
