import { toast } from 'sonner-native';
import { sendReport, type ReportFile } from '@/services/sendReport';
import { useAction } from './useAction';
import { useAsk } from './useAsk';
import { useT } from './useT';

/** It gives no busy state: on iOS the share sheet may never answer, and the screen must stay usable. */
export function useSendReport() {
  const t = useT();
  const ask = useAsk();
  const send = useAction(sendReport);
  const askIfSent = () =>
    ask({
      title: t('preview.sentQuestion.title'),
      message: t('preview.sentQuestion.message'),
      confirm: t('preview.sentQuestion.yes'),
      cancel: t('preview.sentQuestion.no'),
    });
  return async (file: ReportFile) => {
    if (await send.run(file, askIfSent)) toast.success(t('preview.markedSent'));
  };
}
