import { useServices } from '@/contexts/ServicesContext';
import { loadSigning } from '@/services/signature/loadSigning';
import { useAsk } from './useAsk';
import { useT } from './useT';

/**
 * Await the returned function before changing a job's property, date, photos or checks, and go ahead if it
 * answers true. It asks only while a signature still holds.
 */
export function useSignatureGuard(jobId: string): () => Promise<boolean> {
  const t = useT();
  const ask = useAsk();
  const services = useServices();
  return async () => {
    const signing = await loadSigning(services, jobId);
    if (!signing || signing.changed) return true;
    return ask({
      title: t('signature.guard.title'),
      message: t('signature.guard.message'),
      confirm: t('signature.guard.confirm'),
    });
  };
}
