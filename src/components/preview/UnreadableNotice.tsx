import { useT } from '@/hooks/useT';
import { Notice } from '../common/Notice';

export function UnreadableNotice({ count }: { count: number }) {
  const t = useT();
  return count > 0 && <Notice tone="amber" message={t('preview.gaps.unreadable', { count })} />;
}
