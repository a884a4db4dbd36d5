import { useGoBack } from '@/hooks/useGoBack';
import { useEditJob } from '@/hooks/useJobForms';
import { useT } from '@/hooks/useT';
import type { Job } from '@/types/job';
import { JobForm } from './JobForm';

export function EditJobForm({ job }: { job: Job }) {
  const t = useT();
  const goBack = useGoBack();
  const edit = useEditJob(job);
  return (
    <JobForm title={t('jobs.form.editTitle')} job={job} initial={job} save={edit.run} onSaved={goBack} />
  );
}
