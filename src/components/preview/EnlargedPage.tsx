import { ScrollView, StyleSheet } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { PAGE_PIXELS } from '@/constants/documents';
import { useT } from '@/hooks/useT';
import { PreviewPage, type PageProps } from './PreviewPage';

/** A page at its printed size, since a whole A4 on a phone is too small to proofread. */
export function EnlargedPage({ plan, index, onClose }: PageProps & { onClose(): void }) {
  const t = useT();
  return (
    <Sheet
      scroll={false}
      title={t('preview.page', { page: index + 1, total: plan.pageCount })}
      onClose={onClose}
    >
      <ScrollView>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fullSize}>
          <PreviewPage plan={plan} index={index} />
        </ScrollView>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fullSize: { width: PAGE_PIXELS.width } });
