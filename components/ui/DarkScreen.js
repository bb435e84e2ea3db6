import { useIsFocused } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLockState } from '../../contexts/AccountContext.js';
import { palette, sizes, spacing } from '../../utils/theme.js';
import { navigateBack } from './Header.js';
import IconButton from './IconButton.js';
import { Column, Row } from './Layout.js';
import Text from './Text.js';

export function DarkButton(props) {
  return <IconButton color={palette.onDark} {...props} />;
}

/** The frame of the camera and the photo viewer. */
export default function DarkScreen({ title, subtitle, action, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isLocked } = useLockState();
  const padding = {
    paddingTop: insets.top + spacing.xs,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <Column fills gap="sm" style={[styles.screen, padding]}>
      {isFocused && !isLocked && <StatusBar style="light" />}
      <Row gap="xs" style={styles.header}>
        <DarkButton icon="close" label="Close" onPress={navigateBack} />
        <Column fills gap="xxs" aria-live="polite">
          <Text
            variant="heading"
            role="heading"
            color={palette.onDark}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color={palette.onDarkSecondary}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        </Column>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.darkSurface },
  header: { paddingHorizontal: spacing.xs },
  action: { minWidth: sizes.touchTarget },
});
