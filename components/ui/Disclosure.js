import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../utils/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export default function Disclosure({ title, icon, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name={icon} size={18} />
        <Text variant="label" color={palette.primaryText}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
});
