import { LoadedScreen } from '@/components/common/LoadedScreen';
import { SaveTemplateForm } from '@/components/templates/SaveTemplateForm';
import { useJobId, useJobRecord } from '@/hooks/useJob';
import { useT } from '@/hooks/useT';

export default function SaveTemplateScreen() {
  const t = useT();
  return (
    <LoadedScreen title={t('templates.own.save')} query={useJobRecord(useJobId())}>
      {(record) => <SaveTemplateForm record={record} />}
    </LoadedScreen>
  );
}
