import { NameList } from '@/components/common/NameList';
import { Notice } from '@/components/common/Notice';
import { useMeasured } from '@/hooks/useMeasured';
import { useT } from '@/hooks/useT';
import { nameUnreadablePhotos } from '@/services/documents/namePhotos';

/** Names, before anything is sent, the photos that it would lack. */
export function UnreadablePhotos({ names }: { names: string[] }) {
  const t = useT();
  if (names.length === 0) return null;
  return (
    <Notice tone="amber" message={t('preview.gaps.unreadable', { count: names.length })}>
      <NameList names={names} />
    </Notice>
  );
}

export function UnreadablePhotosOfJob({ jobId }: { jobId: string }) {
  const { data: names = [] } = useMeasured(`unreadablePhotos/${jobId}`, ['photos'], (services) =>
    nameUnreadablePhotos(services, jobId),
  );
  return <UnreadablePhotos names={names} />;
}
