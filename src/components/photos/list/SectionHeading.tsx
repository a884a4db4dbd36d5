import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { palette, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

interface SectionHeadingProps {
  label: string;
  count: number;
  /** The section's buttons. */
  children: ReactNode;
}

export function SectionHeading({ label, count, children }: SectionHeadingProps) {
  const t = useT();
  return (
    <View style={[layout.row, styles.heading]}>
      <View style={layout.fill}>
        <Txt variant="heading" role="heading" aria-level={2}>
          {label}
        </Txt>
        <Txt variant="detail" color={palette.muted}>
          {count > 0 ? t('photos.count', { count }) : t('photos.list.none')}
        </Txt>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 12, paddingBottom: space.sm },
});
