import { useRouter } from 'expo-router';
import { ListRow } from '@/components/common/ListRow';
import { useAskToDiscard } from '@/hooks/useAsk';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { placeOf } from '@/report/jobLabels';
import type { Job } from '@/types/job';

interface IssueJobLinkProps {
  job: Job;
  dirty: boolean;
  onLeave(): void;
}

export function IssueJobLink({ job, dirty, onLeave }: IssueJobLinkProps) {
  const t = useT();
  const locale = useLocale();
  const router = useRouter();
  const askToDiscard = useAskToDiscard();
  async function openJob() {
    if (dirty && !(await askToDiscard())) return;
    onLeave();
    router.push(`/job/${job.id}`);
  }
  return (
    <ListRow
      icon="business-outline"
      title={placeOf(job, locale)}
      detail={t('issues.openJob')}
      onPress={openJob}
    />
  );
}
