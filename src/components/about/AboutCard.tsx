import { useRouter } from 'expo-router';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useT } from '@/hooks/useT';

export function AboutCard() {
  const t = useT();
  const router = useRouter();
  return (
    <Card>
      <ListRow
        icon="information-circle-outline"
        title={t('about.title')}
        detail={t('about.summary')}
        onPress={() => router.push('/about')}
      />
    </Card>
  );
}
