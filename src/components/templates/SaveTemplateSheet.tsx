import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Sheet } from '@/components/common/Sheet';
import { TEMPLATE_NAME_LIMIT } from '@/constants/jobs';
import { useAction } from '@/hooks/useAction';
import { useAsk } from '@/hooks/useAsk';
import { useJobRecord } from '@/hooks/useJob';
import { useT } from '@/hooks/useT';
import { findOwnTemplate, saveAsTemplate, templateRules } from '@/services/templates/ownTemplates';
import { TemplateContents } from './TemplateContents';

export function SaveTemplateSheet({ jobId, onClose }: { jobId: string; onClose(): void }) {
  const t = useT();
  const ask = useAsk();
  const { data: record } = useJobRecord(jobId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateRules),
    defaultValues: { name: '' },
  });
  const mayReplace = (name: string) =>
    ask({
      title: t('templates.own.replaceTitle', { name }),
      message: t('templates.own.jobsKeep'),
      confirm: t('templates.own.replace'),
    });
  const save = useAction(async (services, { name }: { name: string }) => {
    const existing = await findOwnTemplate(services, name);
    if (existing && !(await mayReplace(existing.name))) return;
    await saveAsTemplate(services, jobId, name);
    onClose();
    toast.success(t('templates.own.saved', { name }));
  });
  const submit = handleSubmit(save.run);

  return (
    <Sheet
      title={t('templates.own.save')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('templates.own.name')}
        placeholder={t('templates.own.nameExample')}
        limit={TEMPLATE_NAME_LIMIT}
        autoFocus
        onSubmitEditing={submit}
      />
      {record && <TemplateContents sections={record.job.sections} checkCount={record.checks.length} />}
    </Sheet>
  );
}
