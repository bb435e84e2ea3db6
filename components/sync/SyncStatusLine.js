import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { spacing } from '../../utils/theme.js';
import Badge from '../ui/Badge.js';
import { Row } from '../ui/Layout.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import SignInBanner from './SignInBanner.js';

/** A list's `caption` beside the sync state, which opens the queue. */
export default function SyncStatusLine({ caption }) {
  const status = useSyncStatus();
  return (
    <>
      <Row style={styles.line}>
        <Text variant="overline" style={styles.caption}>
          {caption}
        </Text>
        <Touchable aria-label={`Sync: ${status.label}`} onPress={() => router.navigate('/sync')}>
          <Badge {...status} />
        </Touchable>
      </Row>
      <SignInBanner />
    </>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', paddingStart: spacing.xs },
  caption: { flexShrink: 1 },
});
