import { toast } from 'sonner-native';
import { revokeLinks } from '@/services/links/revoke';
import type { ShareLink } from '@/types/link';
import { useAction } from './useAction';
import { useT } from './useT';

/** Revokes, and says whether the links are gone or must wait for a connection. */
export function useRevokeLinks() {
  const t = useT();
  return useAction(async (services, links: ShareLink[]) => {
    if (await revokeLinks(services, links)) toast.success(t('links.revoked', { count: links.length }));
    else toast.warning(t('links.revokeQueued'));
  });
}
