import { selectEntitlement } from '@/db/settings';
import type { Services } from './services';

/** The one place that decides Pro. It reads the cached entitlement, so the answer holds offline. */
export async function hasPro({ database }: Pick<Services, 'database'>): Promise<boolean> {
  return (await database.read(selectEntitlement)).proUnlocked;
}
