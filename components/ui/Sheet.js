import { useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLockState } from '../../contexts/AccountContext.js';
import { palette, radii, spacing } from '../../utils/theme.js';
import Banner from './Banner.js';
import BrandCover from './BrandCover.js';
import Button from './Button.js';
import IconButton from './IconButton.js';
import { Column, Row } from './Layout.js';
import Text from './Text.js';

/** Inline, because iOS cannot present a second modal beside the sheet. */
function DiscardPrompt({ onDiscard, onCancel }) {
  return (
    <Banner tone="warning" title="Discard your changes?">
      <Row wraps gap="sm">
        <Button fills label="Keep editing" variant="secondary" onPress={onCancel} />
        <Button fills label="Discard" variant="destructive" onPress={onDiscard} />
      </Row>
    </Banner>
  );
}

/**
 * A bottom sheet, open for as long as it is mounted. With `hasChanges`, closing asks first. A native
 * modal lies above the lock screen, so it hides itself when locked.
 */
export default function Sheet({ title, onClose, hasChanges = false, footer, children }) {
  const insets = useSafeAreaInsets();
  const { isLocked, isCovered } = useLockState();
  const margins = { marginTop: insets.top + spacing.xl, marginBottom: insets.bottom + spacing.md };
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = () => (hasChanges ? setIsConfirmingClose(true) : onClose());
  const actions = isConfirmingClose ? (
    <DiscardPrompt onDiscard={onClose} onCancel={() => setIsConfirmingClose(false)} />
  ) : (
    footer
  );
  if (isLocked) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
        <View style={[styles.sheet, margins]}>
          <Row style={styles.header}>
            <Text variant="name" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color={palette.text} onPress={requestClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {actions && (
            <Column gap="sm" style={styles.footer}>
              {actions}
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
