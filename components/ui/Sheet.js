import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLockState } from '../../contexts/AccountContext.js';
import { palette, radii, spacing } from '../../utils/theme.js';
import BrandCover from './BrandCover.js';
import IconButton from './IconButton.js';
import { Column, Row } from './Layout.js';
import Text from './Text.js';

/**
 * A bottom sheet, open for as long as it is mounted. With `hasChanges`, a stray tap on the backdrop
 * does not close it. A native modal lies above the lock screen, so it hides itself when locked.
 */
export default function Sheet({ title, onClose, hasChanges = false, footer, children }) {
  const insets = useSafeAreaInsets();
  const { isLocked, isCovered } = useLockState();
  const margins = { marginTop: insets.top + spacing.xl, marginBottom: insets.bottom + spacing.md };
  if (isLocked) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasChanges}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={[styles.sheet, margins]}>
          <Row style={styles.header}>
            <Text variant="name" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color={palette.text} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      {isCovered && <BrandCover />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  header: { paddingTop: spacing.md, paddingStart: 20, paddingEnd: spacing.sm },
  title: { flex: 1 },
  body: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: { padding: 20, paddingTop: spacing.sm },
});
