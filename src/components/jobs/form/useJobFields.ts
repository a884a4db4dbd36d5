import { useController, useFormContext } from 'react-hook-form';
import { JOB_LIMITS } from '@/constants/jobs';
import { useT } from '@/hooks/useT';
import type { JobDetails } from '@/services/jobs/jobRules';

/** The job form, for its fields. */
export function useJobFields() {
  const { control, getValues, setValue } = useFormContext<JobDetails>();
  /** Sets several fields as if the user had. Those given as `undefined` stay as they are. */
  function fill(details: Partial<JobDetails>) {
    for (const [name, value] of Object.entries(details)) {
      if (value !== undefined)
        setValue(name as keyof JobDetails, value, { shouldDirty: true, shouldValidate: true });
    }
  }
  return { control, getValues, fill };
}

/** A line of text whose limit is so far off that it shows no counter. */
export function useTextLine<Name extends keyof typeof JOB_LIMITS>(name: Name) {
  const t = useT();
  const { field, fieldState } = useController<JobDetails, Name>({ name });
  return { ...field, error: fieldState.error && t('common.errors.tooLong', { limit: JOB_LIMITS[name] }) };
}
