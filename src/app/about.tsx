import { AppIdentity } from '@/components/about/AppIdentity';
import { LicencesCard } from '@/components/about/LicencesCard';
import { PrivacyCard } from '@/components/about/PrivacyCard';
import { Screen } from '@/components/common/Screen';
import { useT } from '@/hooks/useT';

export default function AboutRoute() {
  const t = useT();
  return (
    <Screen title={t('about.title')}>
      <AppIdentity />
      <PrivacyCard />
      <LicencesCard />
    </Screen>
  );
}
