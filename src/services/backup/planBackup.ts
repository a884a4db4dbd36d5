import { z } from 'zod';
import { selectJobSizes } from '@/db/backup';
import { selectPhotos } from '@/db/jobRecord';
import { partSizeFor, splitIntoParts, totalOf } from '../archive/parts';
import { whenShotsStored } from '../photos/inbox';
import type { Services } from '../services';

/** A job, or for one that outgrows a part, its photos with ids from `firstId` up to but not `endId`. */
const jobSlice = z.object({
  jobId: z.string(),
  firstId: z.string().optional(),
  endId: z.string().optional(),
  byteSize: z.number(),
  fileCount: z.number(),
});
export type JobSlice = z.infer<typeof jobSlice>;

export const backupPlanSchema = z.object({
  backupId: z.string(),
  createdAt: z.number(),
  jobCount: z.number(),
  photoCount: z.number(),
  parts: z.array(z.array(jobSlice)),
  /** Parts are saved in order. */
  savedParts: z.number(),
});
export type BackupPlan = z.infer<typeof backupPlanSchema>;

/** A job's own file and its signature. */
const JOB_OVERHEAD = { byteSize: 20_000, fileCount: 2 };

async function sliceJob({ database }: Services, jobId: string, partBytes: number): Promise<JobSlice[]> {
  const photos = (await database.read((db) => selectPhotos(db, jobId)))
    .map(({ id, byteSize }) => ({ id, byteSize, fileCount: 1 }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  return splitIntoParts(photos, partBytes).map((slice, index, slices) => ({
    jobId,
    firstId: index === 0 ? undefined : slice[0]?.id,
    endId: slices[index + 1]?.[0]?.id,
    ...totalOf(slice),
  }));
}

export async function planBackup(services: Services, partBytes?: number): Promise<BackupPlan> {
  await whenShotsStored(services);
  const createdAt = services.now();
  const limit = partBytes ?? (await partSizeFor(services));
  const jobs = await services.database.read(selectJobSizes);
  const slices: JobSlice[] = [];
  for (const { jobId, photoBytes, photoCount } of jobs) {
    if (photoBytes > limit) slices.push(...(await sliceJob(services, jobId, limit)));
    else slices.push({ jobId, ...totalOf([JOB_OVERHEAD, { byteSize: photoBytes, fileCount: photoCount }]) });
  }
  return {
    backupId: services.newId(),
    createdAt,
    jobCount: jobs.length,
    photoCount: jobs.reduce((sum, job) => sum + job.photoCount, 0),
    parts: splitIntoParts(slices, limit),
    savedParts: 0,
  };
}
