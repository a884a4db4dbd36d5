import { useState } from 'react';
import { toast } from 'sonner-native';
import { createLink } from '@/services/links/createLink';
import { listLinks } from '@/services/links/listLinks';
import { formatBytes } from '@/utils/bytes';
import { JOB_RECORD_TABLES } from './useJob';
import { useLeaveGuard } from './useLeaveGuard';
import { useStored } from './useStored';
import { useT } from './useT';
import { useTask } from './useTask';

const LINK_TABLES = [...JOB_RECORD_TABLES, 'shareLinks', 'pendingWork', 'company', 'entitlement'] as const;

export const useLinks = (jobId: string) =>
  useStored(['links', jobId], LINK_TABLES, (services) => listLinks(services, jobId));

export function useNewLink(jobId: string) {
  const t = useT();
  const [uploading, setUploading] = useState(false);
  const task = useTask((services, options) =>
    createLink(services, jobId, {
      ...options,
      onUpload(sent, total) {
        if (!options.signal.aborted) setUploading(true);
        options.onProgress(sent, total);
      },
    }),
  );
  useLeaveGuard(task.busy, {
    title: t('links.stop.title'),
    confirm: t('links.stop.confirm'),
    cancel: t('links.stop.cancel'),
    destructive: true,
  });

  async function create() {
    setUploading(false);
    const made = await task.run();
    if (!made) return;
    if (made.photosLeftOut > 0) toast.warning(t('links.photosLeftOut', { count: made.photosLeftOut }));
    else toast.success(t('links.created'));
  }

  const step = uploading
    ? t('links.uploading', { sent: formatBytes(task.done), total: formatBytes(task.total) })
    : t('links.preparing');
  const { busy, cancel, fraction, error } = task;
  return { create, cancel, busy, step, fraction, error };
}
