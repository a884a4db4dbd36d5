import { useRouter } from 'expo-router';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { JobList } from '@/components/jobs/list/JobList';
import { CompanySeal } from '@/components/settings/CompanySeal';
import { AppMark } from '@/components/shell/AppMark';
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
      leading={company?.sealPath ? <CompanySeal size={46} /> : <AppMark size={46} />}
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
    </Screen>
  );
}
