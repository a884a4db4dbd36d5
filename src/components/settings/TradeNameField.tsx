import { Field } from '@/components/common/Field';
import { TRADE_NAME_LIMIT } from '@/constants/business';
import { useT } from '@/hooks/useT';
import type { useTradeNameDraft } from '@/hooks/useTradeNameDraft';

export function TradeNameField(draft: ReturnType<typeof useTradeNameDraft>) {
  const t = useT();
  return (
    <Field
      label={t('settings.company.tradeName')}
      placeholder={t('settings.company.tradeNameExample')}
      limit={TRADE_NAME_LIMIT}
      {...draft}
    />
  );
}
