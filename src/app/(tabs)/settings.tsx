import { AboutCard } from '@/components/about/AboutCard';
import { DataCard } from '@/components/backup/DataCard';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { CompanyCard } from '@/components/settings/CompanyCard';
import { LanguageCard } from '@/components/settings/LanguageCard';
import { ReportsCard } from '@/components/settings/ReportsCard';
import { EntitlementTiles } from '@/components/store/EntitlementTiles';
import { useCompany } from '@/hooks/useCompany';
import { useT } from '@/hooks/useT';

export default function SettingsRoute() {
  const t = useT();
  const company = useCompany();
  return (
    <Screen tab title={t('common.tabs.settings')}>
      <EntitlementTiles />
      <Loaded query={company}>
        {(stored) => (
          <>
            <CompanyCard company={stored} />
            <ReportsCard company={stored} />
          </>
        )}
      </Loaded>
      <LanguageCard />
      <DataCard />
      <AboutCard />
    </Screen>
  );
}
