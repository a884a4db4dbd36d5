import { NameList } from '@/components/backup/NameList';
import { Notice } from '@/components/common/Notice';
import { useMeasured } from '@/hooks/useMeasured';
import { useT } from '@/hooks/useT';
import { nameUnreadablePhotos } from '@/services/storage/nameUnreadablePhotos';

/** Names, before anything is sent, the photos that it would lack. */
export function UnreadablePhotos({ jobIds }: { jobIds: string[] }) {
  const t = useT();
  const { data: names } = useMeasured(`unreadablePhotos/${jobIds.join()}`, ['photos'], (services) =>
    nameUnreadablePhotos(services, jobIds),
  );
  if (!names?.length) return null;
  return (
    <Notice tone="amber" message={t('preview.gaps.unreadable', { count: names.length })}>
      <NameList names={names} />
    </Notice>
  );
}
