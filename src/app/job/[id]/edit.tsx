import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { EditJobForm } from '@/components/jobs/form/EditJobForm';
import { useJob, useJobId } from '@/hooks/useJob';
import { useT } from '@/hooks/useT';

export default function EditJobScreen() {
  const t = useT();
  const job = useJob(useJobId());
  if (job.data) return <EditJobForm job={job.data} />;
  return (
    <Screen title={t('jobs.form.editTitle')}>
      <Loaded query={job}>{() => null}</Loaded>
    </Screen>
  );
}
