import { loadJobRecord } from '@/services/jobRecord';
import { createJob } from '@/services/jobs/createJob';
import type { JobDetails, NamedSections } from '@/services/jobs/jobRules';
import { saveSections } from '@/services/jobs/saveSections';
import { updateJob } from '@/services/jobs/updateJob';
import { usualTemplateId } from '@/services/templates/listTemplates';
import type { Job } from '@/types/job';
import { useAction } from './useAction';
import { useSignatureGuard } from './useSignatureGuard';
import { useStored } from './useStored';

export const useUsualTemplateId = () =>
  useStored(['usualTemplate'], ['preferences', 'templates'], usualTemplateId);

export const useCreateJob = () => useAction((services, details: JobDetails) => createJob(services, details));

/** A new template counts, since it moves photos and brings checks. */
const SIGNED_FOR = ['propertyName', 'address', 'createdAt', 'templateId'] as const;

export function useEditJob(job: Job) {
  const mayChangeSigned = useSignatureGuard(job.id);
  return useAction(async (services, details: JobDetails) => {
    if (SIGNED_FOR.some((field) => details[field] !== job[field]) && !(await mayChangeSigned())) return;
    return updateJob(services, job.id, details);
  });
}

export function useSaveSections(jobId: string) {
  const mayChangeSigned = useSignatureGuard(jobId);
  return useAction(async (services, named: NamedSections) => {
    const { photos } = await loadJobRecord(services, jobId);
    const movesPhotos = photos.some(({ section }) => !named.sections.some(({ key }) => key === section));
    if (movesPhotos && !(await mayChangeSigned())) return;
    return saveSections(services, jobId, named);
  });
}
