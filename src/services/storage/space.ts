import { BYTES_PER_PHOTO, LOW_SPACE_BYTES, RESERVED_BYTES } from '@/constants/storage';
import { formatBytes } from '@/utils/bytes';
import { AppError } from '@/utils/errors';
import type { Services } from '../services';

export async function measureFreeSpace({ files }: Pick<Services, 'files'>) {
  const freeBytes = await files.freeBytes();
  return {
    freeBytes,
    isLow: freeBytes < LOW_SPACE_BYTES,
    roomForPhotos: Math.max(0, Math.floor((freeBytes - RESERVED_BYTES) / BYTES_PER_PHOTO)),
  };
}

/** Refuses long work at its start, rather than after it has filled the phone. */
export async function requireRoom({ files }: Pick<Services, 'files'>, byteSize: number) {
  const lacking = byteSize - (await files.freeBytes());
  if (lacking > 0)
    throw new AppError('storage.errors.needsRoom', { size: formatBytes(lacking + RESERVED_BYTES) });
}
