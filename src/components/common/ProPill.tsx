import { usePro } from '@/hooks/usePro';
import { useT } from '@/hooks/useT';
import { Pill } from './Pill';

/** Marks what Pro unlocks, until it is bought. */
export function ProPill() {
  const t = useT();
  return !usePro() && <Pill label={t('common.pro')} tone="amber" icon="lock-closed" />;
}
