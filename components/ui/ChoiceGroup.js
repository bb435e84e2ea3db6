import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, radii, spacing } from '../../utils/theme.js';
import Drawing from './Drawing.js';
import Icon from './Icon.js';
import { Row } from './Layout.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

// The narrowest window that fits two tiles at the default text size.
const MIN_GRID_WIDTH = 320;

/** Converts `{key: {label, ...}}` definitions to options. */
export const listOptions = (definitions) =>
  Object.entries(definitions).map(([value, definition]) => ({ value, ...definition }));

function ChoiceTile({ option, isSelected, style, ...props }) {
  const { label, description, drawing, note, score } = option;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={[description, note].filter(Boolean).join('. ')}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
      {...props}
    >
      {score !== undefined && (
        <Text variant="badge" style={styles.score}>
          {score}
        </Text>
      )}
      <Text
        variant="label"
        color={isSelected ? palette.primaryText : palette.heading}
        style={styles.text}
      >
        {label}
      </Text>
      {description && (
        <Row gap="xs">
          {drawing && <Drawing drawing={drawing} style={styles.drawing} />}
          <Text variant="caption" style={styles.text}>
            {description}
          </Text>
        </Row>
      )}
      {note && (
        <Text variant="badge" color={palette.primaryText}>
          {note}
        </Text>
      )}
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={13} color={palette.onPrimary} />
        </View>
      )}
    </Touchable>
  );
}

/** Single choice among tiles. Described options form a grid; bare labels wrap in rows. */
export default function ChoiceGroup({ label, options, value, onChange, isDisabled = false }) {
  const { width, fontScale } = useWindowDimensions();
  const gridStyle = [styles.gridTile, width / fontScale < MIN_GRID_WIDTH && styles.wideTile];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <ChoiceTile
          key={option.value}
          option={option}
          isSelected={option.value === value}
          disabled={isDisabled}
          style={option.description ? gridStyle : styles.inlineTile}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.xxs,
    padding: 10,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedTile: { borderColor: palette.primaryText, backgroundColor: palette.primaryTint },
  inlineTile: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  score: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.small,
    backgroundColor: palette.inset,
    overflow: 'hidden',
  },
  text: { flexShrink: 1 },
  gridTile: { flexBasis: '45%', justifyContent: 'flex-start', paddingEnd: spacing.xxs },
  wideTile: { flexBasis: '100%' },
  drawing: { width: 36, height: 36 },
  checkmark: {
    position: 'absolute',
    top: -7,
    right: -7,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: palette.primaryText,
  },
});
