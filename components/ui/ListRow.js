import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, sizes, spacing } from '../../utils/theme.js';
import { cardSurface, IconTile } from './Card.js';
import Icon from './Icon.js';
import { Column } from './Layout.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A card of rows with dividers, under an optional overline. */
export function RowGroup({ title, children }) {
  return (
    <Column gap="sm">
      {title && (
        <Text variant="overline" role="heading" aria-level={2} style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

/** With `onPress`, the row is a button and ends in a chevron unless it has an `accessory`. */
export default function ListRow({
  icon,
  tone,
  title,
  subtitle,
  accessory,
  onPress,
  children,
  ...props
}) {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <Column fills gap="xxs">
        <Text color={palette.heading}>{title}</Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        {children}
      </Column>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...props}>
      {content}
      {!accessory && <Icon name="chevron-forward" size={18} color={palette.controlOutline} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { ...cardSurface, paddingHorizontal: spacing.lg },
  groupTitle: { marginTop: spacing.sm, marginStart: spacing.xs },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: palette.border },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
