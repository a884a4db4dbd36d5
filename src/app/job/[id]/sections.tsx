import { LoadedScreen } from '@/components/common/LoadedScreen';
import { SectionsForm } from '@/components/templates/SectionsForm';
import { useJob, useJobId } from '@/hooks/useJob';
import { useT } from '@/hooks/useT';

export default function SectionsScreen() {
  const t = useT();
  return (
    <LoadedScreen title={t('templates.sections.edit')} query={useJob(useJobId())}>
      {(job) => <SectionsForm job={job} />}
    </LoadedScreen>
  );
}
