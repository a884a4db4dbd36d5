import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Sheet } from '@/components/common/Sheet';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useSaveSections } from '@/hooks/useJobForms';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import { sectionRules, type NamedSections } from '@/services/jobs/jobRules';
import type { Job } from '@/types/job';
import { SectionEditor } from './SectionEditor';

export function SectionsSheet({ job, onClose }: { job: Job; onClose(): void }) {
  const t = useT();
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
  const submit = handleSubmit(async (named) => (await save.run(named)) && onClose());

  return (
    <Sheet
      title={t('templates.sections.edit')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <View style={layout.row}>
          <Button
            label={t('templates.sections.add')}
            icon="add"
            variant="tinted"
            style={layout.fill}
            onPress={() => append({ label: '', key: newId(), phase: 'none' })}
          />
          <Button label={t('common.save')} busy={save.busy} style={layout.fill} onPress={submit} />
        </View>
      }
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
    </Sheet>
  );
}
