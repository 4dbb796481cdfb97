import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../../hooks/usePalette';

export const iconFont = Ionicons.font;

export function Icon({ name, size = 22, tone = 'text', color }) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
}
