import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/theme.js';

/** Lays its children out in equal columns. Cells are keyed by position, so a list can recycle them. */
export default function PhotoGrid({ columnCount = 3, children }) {
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
