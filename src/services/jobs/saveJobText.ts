import { setJobText } from '@/db/jobs';
import { noteTextChange } from '@/db/signatures';
import type { Services } from '../services';

/** Saves the text box as it is typed. */
export const saveJobText = ({ database, now }: Services, jobId: string, text: string) =>
  database.write(async (db) => {
    await setJobText(db, jobId, text, now());
    await noteTextChange(db, jobId, now());
  });
