import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space, type Tone } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Txt } from './Txt';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: EmptyStateProps) {
  return (
    <View style={styles.box}>
      <IconTile icon={icon} tone={tone} size={80} />
      <View style={styles.words}>
        <Txt variant="title" role="heading" aria-level={2} centered>
          {title}
        </Txt>
        {!!hint && (
          <Txt color={palette.muted} centered>
            {hint}
          </Txt>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
  },
  words: { gap: space.sm, width: '100%', maxWidth: 420 },
});
