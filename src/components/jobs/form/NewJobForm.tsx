import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useCreateJob } from '@/hooks/useJobForms';
import { useT } from '@/hooks/useT';
import { BLANK_DETAILS } from '@/services/jobs/jobRules';
import { JobForm } from './JobForm';

export function NewJobForm({ templateId }: { templateId: string }) {
  const t = useT();
  const router = useRouter();
  const [createdAt] = useState(useServices().now);
  const create = useCreateJob();
  return (
    <JobForm
      title={t('common.tabs.newJob')}
      initial={{ ...BLANK_DETAILS, templateId, createdAt }}
      save={create.run}
      onSaved={({ id }) => router.replace(`/job/${id}`)}
    />
  );
}
