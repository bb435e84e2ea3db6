import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../../utils/theme.js';

export default function Icon({ name, size = 20, color = palette.primaryText }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
