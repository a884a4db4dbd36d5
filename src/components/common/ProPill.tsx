import { usePro } from '@/hooks/usePro';
import { useT } from '@/hooks/useT';
import { Pill } from './Pill';

/** Marks what Pro unlocks, with a lock until it is bought. */
export function ProPill() {
  const t = useT();
  return <Pill label={t('common.pro')} tone="amber" icon={usePro() ? undefined : 'lock-closed'} />;
}
