import { StyleSheet, View } from 'react-native';
import { palette, sizes, spacing } from '../../utils/theme.js';
import { floatingBarStyles } from './Header.js';
import IconButton from './IconButton.js';

const TABS = {
  index: { label: 'Clients', icon: 'people' },
  sessions: { label: 'Sessions', icon: 'clipboard' },
  settings: { label: 'Settings', icon: 'settings' },
};

export default function TabBar({ state, navigation, insets }) {
  return (
    <View style={[floatingBarStyles.container, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" aria-label="Main" style={floatingBarStyles.bar}>
        {Object.entries(TABS).map(([routeName, { label, icon }]) => {
          const isSelected = state.routes[state.index].name === routeName;
          return (
            <IconButton
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              icon={isSelected ? icon : `${icon}-outline`}
              caption={label}
              color={isSelected ? palette.primaryText : palette.textSecondary}
              style={styles.tab}
              onPress={() => navigation.navigate(routeName)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: sizes.tabBar },
});
