import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, shadows, sizes, spacing } from '../../utils/theme.js';
import { cardSurface } from './Card.js';
import IconButton from './IconButton.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export const floatingBarStyles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
    zIndex: 1,
  },
  bar: {
    ...cardSurface,
    width: '100%',
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.capsule,
    boxShadow: shadows.bar,
  },
});

export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns the distance from the top of the screen to the first content under the header. */
export const useHeaderOffset = () =>
  useSafeAreaInsets().top + spacing.sm + sizes.header + spacing.md;

/** A floating bar that content scrolls beneath. */
export default function Header({ title, actions, hasBackButton = true }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[floatingBarStyles.container, { top: insets.top + spacing.sm }]}>
      <View style={floatingBarStyles.bar}>
        <View style={styles.side}>
          {hasBackButton && (
            <IconButton
              icon="chevron-back"
              label="Back"
              color={palette.heading}
              onPress={navigateBack}
            />
          )}
        </View>
        <Text
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>{actions}</View>
      </View>
    </View>
  );
}

export function HeaderButton({ label, ...props }) {
  return (
    <Touchable style={styles.textButton} {...props}>
      <Text variant="label" color={palette.primaryText} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  side: {
    minWidth: sizes.header + spacing.xs,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
  textButton: { paddingStart: spacing.sm, paddingEnd: spacing.lg },
});
