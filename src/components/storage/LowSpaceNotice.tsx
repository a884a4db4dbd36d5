import { Notice } from '@/components/common/Notice';
import { useFreeSpace } from '@/hooks/useFreeSpace';
import { useT } from '@/hooks/useT';

/** Shows only while the phone is short of room, and measures again after each photo. */
export function LowSpaceNotice() {
  const t = useT();
  const { data: space } = useFreeSpace();
  if (!space?.isLow) return null;
  return space.roomForPhotos > 0 ? (
    <Notice tone="amber" message={t('storage.low', { count: space.roomForPhotos })} />
  ) : (
    <Notice tone="red" message={t('storage.full')} />
  );
}
