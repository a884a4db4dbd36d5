import { useWatch } from 'react-hook-form';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Notice } from '@/components/common/Notice';
import { DeleteTemplateButton } from '@/components/templates/DeleteTemplateButton';
import { TemplateContents } from '@/components/templates/TemplateContents';
import { DEFAULT_TEMPLATE } from '@/constants/templates';
import { useT } from '@/hooks/useT';
import { useTemplates } from '@/hooks/useTemplates';
import type { Job } from '@/types/job';
import { useJobFields } from './useJobFields';

export function TemplateField({ job }: { job?: Job }) {
  const t = useT();
  const templates = useTemplates();
  const { control, fill } = useJobFields();
  const templateId = useWatch({ control, name: 'templateId' });
  const chosen = templates.find(({ id }) => id === templateId);

  const options = templates.map(({ id, name }) => ({ value: id, label: name }));
  // A job outlives the own template that it was made from.
  const orphaned = job?.templateName && !templates.some(({ id }) => id === job.templateId);
  if (orphaned) options.push({ value: job.templateId, label: job.templateName ?? '' });

  return (
    <>
      <ChipGroup
        label={t('templates.label')}
        options={options}
        value={templateId}
        onChange={(id) => fill({ templateId: id })}
      />
      {chosen && chosen.id !== job?.templateId && (
        <>
          <TemplateContents sections={chosen.sections} checkCount={chosen.checks.length} />
          {job && <Notice message={t('jobs.form.photosMove')} />}
        </>
      )}
      {chosen?.own && !job && (
        <DeleteTemplateButton template={chosen} onDeleted={() => fill({ templateId: DEFAULT_TEMPLATE.id })} />
      )}
    </>
  );
}
