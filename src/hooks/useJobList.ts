import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { FIRST_JOBS_SHOWN } from '@/constants/jobs';
import type { JobFilter } from '@/db/jobList';
import { listJobs } from '@/services/jobs/listJobs';
import { useLocale } from './useLocale';
import { useStored } from './useStored';

const EVERY_JOB: JobFilter = { search: '', status: null, limit: FIRST_JOBS_SHOWN };

export function useJobList() {
  const locale = useLocale();
  // Under a job's screen the list would otherwise be read again for each letter of the notes.
  const enabled = useIsFocused();
  const [filter, setFilter] = useState(EVERY_JOB);
  const query = useStored(
    ['jobList', filter, locale],
    ['jobs', 'photos', 'issues'],
    // The filter goes with its rows, which stay on screen while the next filter's are read.
    async (services) => ({ filter, jobs: await listJobs(services, filter, locale) }),
    { keepPrevious: true, enabled },
  );
  const shown = query.data;
  return {
    query,
    hasNoJobs: shown?.jobs.length === 0 && !shown.filter.search && !shown.filter.status,
    filter,
    narrow: (changes: Partial<JobFilter>) => setFilter({ ...filter, ...changes, limit: FIRST_JOBS_SHOWN }),
    showAll: () => setFilter(EVERY_JOB),
    /** Doubles the rows read, so that scrolling to the end reads each about twice in all. */
    showMore() {
      if (shown?.jobs.length === filter.limit) setFilter({ ...filter, limit: filter.limit * 2 });
    },
  };
}
