import { Text, type TextProps } from 'react-native';
import { palette, textStyles } from '@/constants/theme';

interface TxtProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
  centered?: boolean;
}

export function Txt({ variant = 'body', color = palette.ink, centered, style, ...text }: TxtProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...text}
    />
  );
}
