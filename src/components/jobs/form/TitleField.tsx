import { useWatch } from 'react-hook-form';
import { Field } from '@/components/common/Field';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { useTemplates } from '@/hooks/useTemplates';
import { jobTitle } from '@/report/jobLabels';
import type { Job } from '@/types/job';
import { useJobFields, useTextLine } from './useJobFields';

export function TitleField({ job }: { job?: Job }) {
  const t = useT();
  const locale = useLocale();
  const templates = useTemplates();
  const { control } = useJobFields();
  const [templateId, createdAt] = useWatch({ control, name: ['templateId', 'createdAt'] });
  const { ref, value, onChange, error } = useTextLine('title');

  const templateName =
    templateId === job?.templateId
      ? job.templateName
      : (templates.find(({ id }) => id === templateId)?.name ?? null);
  const unedited = jobTitle({ title: null, templateId, templateName, createdAt }, locale);
  return (
    <Field
      ref={ref}
      label={t('jobs.form.title')}
      placeholder={unedited}
      value={value ?? unedited}
      error={error}
      onChangeText={(text) => onChange(text === unedited ? null : text)}
    />
  );
}
