import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 22, color = palette.ink }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
