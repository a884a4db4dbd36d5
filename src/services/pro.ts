import { selectEntitlement } from '@/db/settings';
import { AppError } from '@/utils/errors';
import type { Services } from './services';

/** The one place that decides Pro. It reads the cached entitlement, so the answer holds offline. */
export async function hasPro({ database }: Pick<Services, 'database'>): Promise<boolean> {
  return (await database.read(selectEntitlement)).proUnlocked;
}

/** For documents that have no free form to fall back on. */
export async function requirePro(services: Services) {
  if (!(await hasPro(services))) throw new AppError('documents.errors.needsPro');
}
