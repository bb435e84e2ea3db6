import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  countUnanswered,
  FITZPATRICK_TYPES,
  getFitzpatrickType,
  sumAnswers,
} from '../../domain/fitzpatrick.js';
import { palette, radii, spacing } from '../../utils/theme.js';
import Button from '../ui/Button.js';
import { Row } from '../ui/Layout.js';
import Text from '../ui/Text.js';

const SHORT_WINDOW_HEIGHT = 700;

function describeTotal({ fitzAnswers, fitzType }) {
  const total = sumAnswers(fitzAnswers);
  const unansweredCount = countUnanswered(fitzAnswers);
  if (unansweredCount > 0) {
    return `Total so far ${total} · ${unansweredCount} left, from question ${fitzAnswers.indexOf(null) + 1}`;
  }
  const scoredType = getFitzpatrickType(total);
  const result = `Total ${total}: Type ${scoredType}`;
  if (!fitzType) return result;
  return fitzType === scoredType
    ? `${result}, confirmed`
    : `${result}, overridden to Type ${fitzType}`;
}

function Band({ type, isActive }) {
  const { minScore, maxScore } = FITZPATRICK_TYPES[type];
  const textProps = {
    variant: 'badge',
    color: isActive ? palette.onPrimary : undefined,
    maxFontSizeMultiplier: 1.1,
  };
  return (
    <View style={[styles.band, isActive && styles.activeBand]}>
      <Text {...textProps}>{type}</Text>
      <Text {...textProps}>
        {minScore}–{maxScore}
      </Text>
    </View>
  );
}

/** The running total over the six bands, which stays in view while the questions scroll. */
export default function FitzpatrickTotal({ session, editor }) {
  const { fitzAnswers, fitzType } = session;
  const unansweredCount = countUnanswered(fitzAnswers);
  const scoredType = getFitzpatrickType(sumAnswers(fitzAnswers));
  const needsConfirmation = unansweredCount === 0 && !fitzType;
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  if (unansweredCount === fitzAnswers.length) return null;

  return (
    <>
      <Text variant="label" align="center" aria-live="polite" maxFontSizeMultiplier={1.3}>
        {describeTotal(session)}
      </Text>
      {!(needsConfirmation && isShortWindow) && (
        <Row gap="xs">
          {Object.keys(FITZPATRICK_TYPES).map((type) => (
            <Band key={type} type={type} isActive={type === scoredType} />
          ))}
        </Row>
      )}
      {needsConfirmation && (
        <Button
          label={`Confirm Type ${scoredType}`}
          icon="checkmark"
          onPress={() => editor.updateAssessment(() => ({ fitzType: scoredType }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
    backgroundColor: palette.inset,
  },
  activeBand: { backgroundColor: palette.primaryText },
});
