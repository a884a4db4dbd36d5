import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaveSections } from '@/hooks/useJobForms';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import { sectionRules, type NamedSections } from '@/services/jobs/jobRules';
import type { Job } from '@/types/job';
import { SectionEditor } from './SectionEditor';

export function SectionsForm({ job }: { job: Job }) {
  const t = useT();
  const goBack = useGoBack();
  const { language } = useLocale();
  const { newId } = useServices();
  const { control, handleSubmit, formState } = useForm<NamedSections>({
    resolver: zodResolver(sectionRules),
    defaultValues: {
      sections: job.sections.map((section) => ({ ...section, label: sectionLabel(section, language) })),
    },
  });
  const { fields, append, move, remove } = useFieldArray({ control, name: 'sections' });
  const save = useSaveSections(job.id);
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const submit = handleSubmit(async (named) => {
    if (!(await save.run(named))) return;
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      title={t('templates.sections.edit')}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={submit} />}
    >
      <Txt variant="detail" color={palette.muted}>
        {t('templates.sections.help')}
      </Txt>
      {fields.map(({ id }, index) => (
        <SectionEditor
          key={id}
          control={control}
          index={index}
          count={fields.length}
          onMove={(to) => move(index, to)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        label={t('templates.sections.add')}
        icon="add"
        variant="tinted"
        onPress={() => append({ label: '', key: newId(), phase: 'none' })}
      />
    </Screen>
  );
}
