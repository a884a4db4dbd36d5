import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { NewJobForm } from '@/components/jobs/form/NewJobForm';
import { useUsualTemplateId } from '@/hooks/useJobForms';
import { useT } from '@/hooks/useT';

export default function NewJobScreen() {
  const t = useT();
  const templateId = useUsualTemplateId();
  if (templateId.data) return <NewJobForm templateId={templateId.data} />;
  return (
    <Screen title={t('common.tabs.newJob')}>
      <Loaded query={templateId}>{() => null}</Loaded>
    </Screen>
  );
}
