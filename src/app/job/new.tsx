import { LoadedScreen } from '@/components/common/LoadedScreen';
import { NewJobForm } from '@/components/jobs/form/NewJobForm';
import { useUsualTemplateId } from '@/hooks/useJobForms';
import { useT } from '@/hooks/useT';

export default function NewJobScreen() {
  const t = useT();
  return (
    <LoadedScreen title={t('common.tabs.newJob')} query={useUsualTemplateId()}>
      {(templateId) => <NewJobForm templateId={templateId} />}
    </LoadedScreen>
  );
}
