import { selectPhotos } from '@/db/jobRecord';
import type { Photo } from '@/types/photo';
import type { Services } from '../services';

export const loadJobPhotos = ({ database }: Services, jobId: string): Promise<Photo[]> =>
  database.read((db) => selectPhotos(db, jobId));
