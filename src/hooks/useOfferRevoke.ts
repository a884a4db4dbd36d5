import { findExposingLinks } from '@/services/links/exposingLinks';
import { useAction } from './useAction';
import { useAsk } from './useAsk';
import { useRevokeLinks } from './useRevokeLinks';
import { useT } from './useT';

/** Call the result after masking, leaving out or deleting photos. It asks only if a live link still shows them. */
export function useOfferRevoke(jobId: string) {
  const t = useT();
  const ask = useAsk();
  const find = useAction(findExposingLinks);
  const revoke = useRevokeLinks();

  return async (deletedIds?: string[]) => {
    const links = await find.run(jobId, deletedIds);
    if (!links?.length) return;
    const count = links.length;
    const confirmed = await ask({
      title: t('links.exposed.title', { count }),
      message: t('links.exposed.message', { count }),
      confirm: t('links.revoke'),
      cancel: t('links.exposed.keep', { count }),
      destructive: true,
    });
    // The screen moves on at once, since a weak signal can keep the server's answer waiting.
    if (confirmed) void revoke.run(links);
  };
}
