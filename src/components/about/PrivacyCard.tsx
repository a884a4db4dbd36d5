import { Linking } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Txt } from '@/components/common/Txt';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';

const OCCASIONS = [
  { name: 'link', icon: 'link-outline' },
  { name: 'polish', icon: 'sparkles-outline' },
  { name: 'address', icon: 'location-outline' },
  { name: 'purchase', icon: 'card-outline' },
] as const;

export function PrivacyCard() {
  const t = useT();
  const { language } = useLocale();
  const openPolicy = useAction(({ serverUrl }) => Linking.openURL(`${serverUrl}/privacy?lang=${language}`));
  return (
    <Card title={t('about.leaving.title')} icon="shield-checkmark-outline" tone="green">
      <Txt variant="detail">{t('about.leaving.intro')}</Txt>
      {OCCASIONS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`about.leaving.${name}`)}
          detail={t(`about.leaving.${name}Detail`)}
        />
      ))}
      <Button
        label={t('about.leaving.policy')}
        icon="open-outline"
        variant="tinted"
        onPress={openPolicy.run}
      />
    </Card>
  );
}
