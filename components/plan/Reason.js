import { palette, tones } from '../../utils/theme.js';
import Text from '../ui/Text.js';

/** Names the finding that advises against a plan line, or else the one that suggested it. */
export default function Reason({ exclusion, reason }) {
  if (!exclusion && !reason) return null;
  return (
    <Text variant="badge" color={exclusion ? tones.warning.foreground : palette.primaryText}>
      {exclusion ? `Not advised: ${exclusion}` : `Why: ${reason}`}
    </Text>
  );
}
