import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { CompanySeal } from '@/components/settings/CompanySeal';
import { TradeNameField } from '@/components/settings/TradeNameField';
import { useCompany } from '@/hooks/useCompany';
import { useT } from '@/hooks/useT';
import { useTradeNameDraft } from '@/hooks/useTradeNameDraft';

/** Takes the trade name without leaving the preview. */
export function TradeNameSheet({ onClose }: { onClose(): void }) {
  const t = useT();
  const draft = useTradeNameDraft(useCompany().data?.tradeName ?? '');
  return (
    <Sheet
      title={t('preview.sealTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View style={styles.seal}>
        <CompanySeal size={88} />
      </View>
      <TradeNameField {...draft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ seal: { alignItems: 'center' } });
