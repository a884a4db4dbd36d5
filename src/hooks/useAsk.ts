import { useOverlayActions } from '@/contexts/OverlayContext';
import { useT } from './useT';

/** Puts a question in a dialog, and resolves to whether it was confirmed. */
export const useAsk = () => useOverlayActions().ask;

export function useAskToDiscard() {
  const t = useT();
  const ask = useAsk();
  return () =>
    ask({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirm: t('common.discard.confirm'),
      cancel: t('common.discard.cancel'),
      destructive: true,
    });
}
