import { LoadedScreen } from '@/components/common/LoadedScreen';
import { EditJobForm } from '@/components/jobs/form/EditJobForm';
import { useJob, useJobId } from '@/hooks/useJob';
import { useT } from '@/hooks/useT';

export default function EditJobScreen() {
  const t = useT();
  return (
    <LoadedScreen title={t('jobs.form.editTitle')} query={useJob(useJobId())}>
      {(job) => <EditJobForm job={job} />}
    </LoadedScreen>
  );
}
