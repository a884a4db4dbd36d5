import { PROPERTY_SUGGESTIONS } from '@/constants/jobs';
import { selectJobList, selectProperties, type JobFilter } from '@/db/jobList';
import type { Locale } from '@/types/preferences';
import type { Services } from '../services';

/** Newest first. The search looks in the property and in the title as `locale` shows it. */
export const listJobs = ({ database }: Services, filter: JobFilter, locale: Locale) =>
  database.read((db) => selectJobList(db, filter, locale));

/** Properties of earlier jobs whose name has what was typed, the latest visited first. */
export const suggestProperties = ({ database }: Services, typed: string) =>
  database.read((db) => selectProperties(db, typed, PROPERTY_SUGGESTIONS));
