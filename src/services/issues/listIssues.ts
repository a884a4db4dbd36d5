import { selectCarriedIssues, selectOpenIssues, selectOwnIssues, type IssueEntry } from '@/db/issues';
import { selectJob } from '@/db/jobRecord';
import { byUrgency } from '@/report/issueOrder';
import type { Services } from '../services';

const mostUrgentFirst = (entries: IssueEntry[]) => entries.sort((a, b) => byUrgency(a.issue, b.issue));

export const listOpenIssues = async ({ database }: Services) =>
  mostUrgentFirst(await database.read(selectOpenIssues));

/** A job's own issues, and those that it inherits from earlier visits. */
export const listJobIssues = ({ database }: Services, jobId: string) =>
  database.read(async (db) => {
    const job = await selectJob(db, jobId);
    return {
      own: mostUrgentFirst(await selectOwnIssues(db, jobId)),
      carried: job?.previousJobId ? mostUrgentFirst(await selectCarriedIssues(db, job)) : [],
    };
  });
