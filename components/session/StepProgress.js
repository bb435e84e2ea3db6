import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { STEP, STEP_TITLES } from '../../domain/session.js';
import { palette, spacing } from '../../utils/theme.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const BAR_HEIGHT = 5;

function getSegmentColor(step, currentStep, furthestStep) {
  if (step <= currentStep) return palette.primaryText;
  return step <= furthestStep ? palette.primarySoft : palette.border;
}

export default function StepProgress({ currentStep, furthestStep, onSelect }) {
  return (
    <View role="tablist" aria-label="Steps" style={styles.bar}>
      {Object.values(STEP).map((step) => (
        <Touchable
          key={step}
          role="tab"
          aria-label={`Step ${step}: ${STEP_TITLES[step]}`}
          aria-selected={step === currentStep}
          disabled={step > furthestStep}
          style={styles.segment}
          onPress={() => onSelect(step)}
        >
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect
              width="100%"
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={getSegmentColor(step, currentStep, furthestStep)}
            />
          </Svg>
          <Text
            variant="badge"
            color={step === currentStep ? palette.heading : palette.textSecondary}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {step}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Eight full-size targets need the page's gutters too.
  bar: { flexDirection: 'row', marginHorizontal: -13, marginBottom: -spacing.md },
  segment: { flex: 1, minWidth: 0, gap: spacing.xs, paddingHorizontal: 3 },
});
