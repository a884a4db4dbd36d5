import { Pill } from '@/components/common/Pill';
import { useT } from '@/hooks/useT';
import type { JobStatus } from '@/types/job';

export function StatusPill({ status }: { status: JobStatus }) {
  const t = useT();
  return <Pill dot label={t(`jobs.statuses.${status}`)} tone={status === 'sent' ? 'green' : 'steel'} />;
}
