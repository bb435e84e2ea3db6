import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, sizes, spacing } from '../../utils/theme.js';
import Header, { useHeaderOffset } from './Header.js';
import { Column } from './Layout.js';

// The tab bar and the floating button above it.
const TAB_CONTROLS_HEIGHT = sizes.tabBar + spacing.md + sizes.button;
const INITIAL_ITEM_LIMIT = 30;
const NO_POSITION_TRACKING = { disabled: true };

/** Returns the side padding that centers the content column in a wide window. */
export function useGutter() {
  const { width } = useWindowDimensions();
  return Math.max(spacing.lg, (width - sizes.column) / 2);
}

function useBodyPadding(hasTabBar) {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: useHeaderOffset(),
    paddingHorizontal: useGutter(),
    paddingBottom: insets.bottom + spacing.xl + (hasTabBar ? TAB_CONTROLS_HEIGHT : 0),
  };
}

export function ScrollBody({ hasTabBar, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, useBodyPadding(hasTabBar)]}
    >
      {children}
    </ScrollView>
  );
}

function ListGap() {
  return <View style={styles.listGap} />;
}

/** A virtualized body. FlashList lays out every item that it is given, so it gets more as it scrolls. */
export function ListBody({ hasTabBar, header, data, ...listProps }) {
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT);
  return (
    <FlashList
      data={data.slice(0, itemLimit)}
      onEndReached={() => itemLimit < data.length && setItemLimit(2 * itemLimit)}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      contentContainerStyle={useBodyPadding(hasTabBar)}
      ListHeaderComponent={
        <Column gap="sm" style={styles.listHeader}>
          {header}
        </Column>
      }
      ItemSeparatorComponent={ListGap}
      {...listProps}
    />
  );
}

/** The page frame: a floating header, a `ScrollBody` or `ListBody`, and a footer in thumb reach. */
export default function Screen({ footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const footerPadding = {
    paddingHorizontal: useGutter(),
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...headerProps} />
      {children}
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      {footer && (
        <Column gap="sm" style={[styles.footer, footerPadding]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.page,
  },
  scrollContent: { gap: spacing.md },
  listHeader: { marginBottom: spacing.xs },
  listGap: { height: spacing.sm },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
    backgroundColor: palette.page,
  },
});
