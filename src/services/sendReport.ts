import { markSent } from './jobs/markSent';
import { shareOutboxFile } from './outbox';
import type { Services } from './services';

export interface ReportFile {
  path: string;
  mimeType: string;
  /** The jobs that count as sent once the file has left. */
  jobIds: string[];
}

/** Shares the file, and tells whether that made any job sent. Closing the share sheet never does. */
export async function sendReport(services: Services, file: ReportFile, askIfSent: () => Promise<boolean>) {
  const counts = file.jobIds.length > 0;
  const sent = (await shareOutboxFile(services, file, async () => counts && askIfSent())) && counts;
  if (sent) await markSent(services, file.jobIds);
  return sent;
}
