import { StyleSheet } from 'react-native';
import { palette, spacing } from '../../utils/theme.js';
import { cardSurface } from './Card.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A list card that opens its record. */
export default function CardButton({ children, ...props }) {
  return (
    <Touchable style={styles.card} {...props}>
      {children}
      <Icon name="chevron-forward" size={18} color={palette.controlOutline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
  },
});
