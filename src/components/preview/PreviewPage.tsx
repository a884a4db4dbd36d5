import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Loaded } from '@/components/common/Loaded';
import { PAGE_PIXELS } from '@/constants/documents';
import { palette, shadows } from '@/constants/theme';
import { useViews } from '@/contexts/ServicesContext';
import { usePageHtml } from '@/hooks/usePageHtml';
import { useT } from '@/hooks/useT';
import type { DocumentPlan } from '@/types/document';

export interface PageProps {
  plan: DocumentPlan;
  index: number;
}

/** One sheet of A4, as wide as its parent. */
export function PreviewPage({ plan, index }: PageProps) {
  const t = useT();
  const { HtmlPreview } = useViews();
  const query = usePageHtml(plan, index);
  const label = t('preview.page', { page: index + 1, total: plan.pageCount });
  return (
    <View style={styles.paper}>
      <Loaded
        query={query}
        skeleton={
          <ActivityIndicator aria-label={t('common.loading')} color={palette.steel} style={layout.fill} />
        }
      >
        {(html) => <HtmlPreview html={html} contentWidth={PAGE_PIXELS.width} label={label} />}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    aspectRatio: PAGE_PIXELS.width / PAGE_PIXELS.height,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.paper,
    ...shadows.medium,
  },
});
