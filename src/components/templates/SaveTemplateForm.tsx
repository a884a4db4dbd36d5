import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { TEMPLATE_NAME_LIMIT } from '@/constants/jobs';
import { useAction } from '@/hooks/useAction';
import { useAsk } from '@/hooks/useAsk';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useT } from '@/hooks/useT';
import { findOwnTemplate, saveAsTemplate, templateRules } from '@/services/templates/ownTemplates';
import type { JobRecord } from '@/types/job';
import { TemplateContents } from './TemplateContents';

export function SaveTemplateForm({ record: { job, checks } }: { record: JobRecord }) {
  const t = useT();
  const ask = useAsk();
  const goBack = useGoBack();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateRules),
    defaultValues: { name: '' },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const mayReplace = (name: string) =>
    ask({
      title: t('templates.own.replaceTitle', { name }),
      message: t('templates.own.jobsKeep'),
      confirm: t('templates.own.replace'),
    });
  const save = useAction(async (services, { name }: { name: string }) => {
    const existing = await findOwnTemplate(services, name);
    if (existing && !(await mayReplace(existing.name))) return;
    await saveAsTemplate(services, job.id, name);
    allowLeaving();
    goBack();
    toast.success(t('templates.own.saved', { name }));
  });
  const submit = handleSubmit(save.run);

  return (
    <Screen
      title={t('templates.own.save')}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={submit} />}
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('templates.own.name')}
          placeholder={t('templates.own.nameExample')}
          limit={TEMPLATE_NAME_LIMIT}
          hint={t('templates.own.saveHint')}
          autoFocus
          onSubmitEditing={submit}
        />
        <TemplateContents sections={job.sections} checkCount={checks.length} />
      </Card>
    </Screen>
  );
}
