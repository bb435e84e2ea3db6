import { Text as NativeText } from 'react-native';
import { textStyles } from '../../utils/typography.js';

export default function Text({ variant = 'body', color, align, style, ...props }) {
  return (
    <NativeText
      style={[textStyles[variant], color && { color }, align && { textAlign: align }, style]}
      {...props}
    />
  );
}
