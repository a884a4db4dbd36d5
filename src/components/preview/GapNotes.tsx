import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { useJob } from '@/hooks/useJob';
import { useT } from '@/hooks/useT';
import type { ReportGaps } from '@/services/jobPreview';

const GRAVEST_FIRST = ['signature', 'signatureImage', 'afters', 'tradeName'] as const;

interface GapNotesProps {
  jobId: string;
  gaps: ReportGaps;
  onEnterTradeName(): void;
}

/** Each line says what is missing and leads to where it can be put right. */
export function GapNotes({ jobId, gaps, onEnterTradeName }: GapNotesProps) {
  const t = useT();
  const router = useRouter();
  const section = useJob(jobId).data?.sections.find(({ phase }) => phase === 'after')?.key;
  const sign = () => router.push(`/job/${jobId}/signature`);
  const remedies = {
    signature: sign,
    signatureImage: sign,
    afters: () => router.push({ pathname: `/job/${jobId}/camera`, params: { section } }),
    tradeName: onEnterTradeName,
  };
  const found = GRAVEST_FIRST.filter((gap) => gaps[gap]);
  if (found.length === 0) return null;
  return (
    <View role="group" aria-label={t('preview.gaps.title')} style={styles.box}>
      {found.map((gap) => (
        <Tappable key={gap} style={[layout.row, styles.line]} onPress={remedies[gap]}>
          <Icon name="warning" size={20} color={palette.amberInk} />
          <Txt variant="detail" color={palette.amberInk} style={layout.fill}>
            {t(`preview.gaps.${gap}`, { count: Number(gaps[gap]) })}
          </Txt>
          <Icon name="chevron-forward" size={18} color={palette.amberInk} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 12, borderRadius: radius.md, backgroundColor: palette.amberTint },
  line: { minHeight: TOUCH_SIZE, paddingVertical: space.sm },
});
