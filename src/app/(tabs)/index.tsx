import { useRouter } from 'expo-router';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { JobList } from '@/components/jobs/list/JobList';
import { ShootFirstButton } from '@/components/jobs/list/ShootFirstButton';
import { CompanySeal } from '@/components/settings/CompanySeal';
import { useCompany } from '@/hooks/useCompany';
import { useT } from '@/hooks/useT';

export default function JobListScreen() {
  const t = useT();
  const router = useRouter();
  const { data: company } = useCompany();
  return (
    <Screen
      tab
      scroll={false}
      leading={<CompanySeal size={46} />}
      title={company?.tradeName || t('common.appName')}
      subtitle={t('jobs.list.subtitle')}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t('jobs.list.monthly')}
          onPress={() => router.navigate('/monthly')}
        />
      }
    >
      <JobList />
      <ShootFirstButton />
    </Screen>
  );
}
