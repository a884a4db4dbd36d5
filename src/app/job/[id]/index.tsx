import { useKeyboardState } from 'react-native-keyboard-controller';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { JobActionBar } from '@/components/jobs/detail/JobActionBar';
import { JobBody } from '@/components/jobs/detail/JobBody';
import { JobMenu } from '@/components/jobs/detail/JobMenu';
import { useJob, useJobId } from '@/hooks/useJob';
import { useT } from '@/hooks/useT';

export default function JobDetailScreen() {
  const t = useT();
  const jobId = useJobId();
  const job = useJob(jobId);
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <Screen
      scroll={false}
      title={job.data?.propertyName || t('jobs.detail.title')}
      actions={job.isSuccess && <JobMenu jobId={jobId} />}
      footer={job.isSuccess && !typing && <JobActionBar jobId={jobId} />}
    >
      <Loaded query={job} skeleton={<CardSkeleton padded />}>
        {() => <JobBody key={jobId} jobId={jobId} />}
      </Loaded>
    </Screen>
  );
}
