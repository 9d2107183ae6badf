import Ionicons from '@expo/vector-icons/Ionicons';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { ColorRole } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
