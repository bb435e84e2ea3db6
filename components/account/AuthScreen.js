import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, spacing } from '../../utils/theme.js';
import Banner from '../ui/Banner.js';
import { BrandMark } from '../ui/BrandCover.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import { Column } from '../ui/Layout.js';
import Text from '../ui/Text.js';

/** The layout of the sign-in, sign-up, reset and lock screens. `children` are the form's fields. */
export default function AuthScreen({
  title,
  subtitle,
  notice,
  form,
  submitLabel,
  links,
  children,
}) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.xl,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <Column gap="lg" style={styles.column}>
          <Column gap="xs" style={styles.introduction}>
            <BrandMark size={64} />
            <Text variant="display" role="heading" align="center">
              {title}
            </Text>
            <Text color={palette.textSecondary} align="center">
              {subtitle}
            </Text>
          </Column>
          <Banner tone="info" message={notice} />
          <Card>{children}</Card>
          <Banner tone="danger" message={form.submitError} />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
          <Column gap="sm">{links}</Column>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  column: { width: '100%', maxWidth: 420 },
  introduction: { alignItems: 'center', marginBottom: spacing.sm },
});
