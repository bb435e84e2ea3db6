import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../utils/theme.js';
import { Column, Row } from './Layout.js';
import Text from './Text.js';

const getInitial = (name) => [...name.normalize('NFC')][0].toUpperCase();

/** A person's initial, name and one line of detail. `children` are badges. */
export default function Identity({ name, detail, isLarge = false, children }) {
  const variant = isLarge ? 'title' : 'name';
  return (
    <Row style={styles.identity}>
      <View aria-hidden style={[styles.avatar, isLarge && styles.largeAvatar]}>
        <Text
          variant={variant}
          color={isLarge ? palette.onPrimary : palette.primaryText}
          allowFontScaling={false}
        >
          {getInitial(name)}
        </Text>
      </View>
      <Column fills gap="xxs">
        <Text variant={variant} numberOfLines={isLarge ? undefined : 2}>
          {name}
        </Text>
        <Row wraps gap="sm" style={styles.details}>
          <Text variant="caption" style={styles.detail}>
            {detail}
          </Text>
          {children}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexShrink: 1 },
  avatar: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: palette.primaryTint,
  },
  largeAvatar: { width: 56, height: 56, backgroundColor: palette.primary },
  details: { rowGap: 2 },
  detail: { maxWidth: '100%' },
});
