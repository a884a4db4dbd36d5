import { useRouter } from 'expo-router';
import { useT } from '@/hooks/useT';
import { Button } from './Button';

export function SeeProButton() {
  const t = useT();
  const router = useRouter();
  return <Button label={t('common.seePro')} icon="ribbon-outline" onPress={() => router.push('/store')} />;
}
