import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { DocumentPlan } from '@/types/document';
import { EnlargedPage } from './EnlargedPage';
import { PreviewPage } from './PreviewPage';

/** Only the pages this near the screen are drawn, since each is a web view with its photos inlined. */
const DRAW_DISTANCE = 150;

export function PageList({ plan, children }: { plan: DocumentPlan; children: ReactNode }) {
  const t = useT();
  const [enlarged, setEnlarged] = useState<number | null>(null);
  return (
    <>
      <FlashList
        data={plan.pages}
        keyExtractor={(_page, index) => String(index)}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderItem={({ index }) => (
          <Tappable aria-label={t('preview.enlarge', { page: index + 1 })} onPress={() => setEnlarged(index)}>
            <PreviewPage plan={plan} index={index} />
            <View style={styles.caption}>
              <Icon name="search" size={14} color={palette.muted} />
              <Txt variant="tag" color={palette.muted}>
                {t('preview.page', { page: index + 1, total: plan.pageCount })}
              </Txt>
            </View>
          </Tappable>
        )}
      />
      {enlarged !== null && <EnlargedPage plan={plan} index={enlarged} onClose={() => setEnlarged(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: 12 },
  header: { gap: 12, paddingBottom: 12 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: 12,
  },
});
