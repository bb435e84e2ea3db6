import { palette } from '../../utils/theme.js';
import { Column } from './Layout.js';
import Text from './Text.js';

export default function Fact({ label, value, detail }) {
  return (
    <Column gap="xxs">
      <Text variant="badge">{label}</Text>
      <Text color={palette.heading}>{value}</Text>
      {Boolean(detail) && <Text variant="caption">{detail}</Text>}
    </Column>
  );
}
