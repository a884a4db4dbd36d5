import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormField } from '@/components/common/FormField';
import { Segmented } from '@/components/common/Segmented';
import { Sheet } from '@/components/common/Sheet';
import { PhotoChooser } from '@/components/photos/PhotoChooser';
import { MAX_ISSUE_CHARACTERS } from '@/constants/findings';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { deleteIssue } from '@/services/issues/deleteIssue';
import { BLANK_ISSUE, issueSchema, saveIssue, type IssueDraft } from '@/services/issues/saveIssue';
import { ISSUE_STATUSES, PRIORITIES } from '@/types/findings';
import { EditorFooter } from './EditorFooter';

interface IssueSheetProps {
  draft: IssueDraft;
  /** Leads to the issue's job. It is told whether leaving would drop unsaved changes. */
  renderJobLink?: (dirty: boolean) => ReactNode;
  onClose(): void;
}

export function IssueSheet({ draft, renderJobLink, onClose }: IssueSheetProps) {
  const t = useT();
  const { id, jobId } = draft;
  const save = useAction(saveIssue);
  const remove = useAction(deleteIssue);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(issueSchema),
    defaultValues: { ...BLANK_ISSUE, ...draft },
  });
  const submit = handleSubmit(async (fields) => {
    if (await save.run({ ...fields, id, jobId })) onClose();
  });
  const onDelete = id ? () => remove.run(id).then(onClose) : undefined;

  return (
    <Sheet
      title={t(id ? 'issues.edit' : 'issues.add')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorFooter subject="issues" saving={formState.isSubmitting} onSave={submit} onDelete={onDelete} />
      }
    >
      {renderJobLink?.(formState.isDirty)}
      <FormField
        control={control}
        name="description"
        label={t('issues.description')}
        placeholder={t('issues.descriptionExample')}
        limit={MAX_ISSUE_CHARACTERS}
        autoFocus={!draft.description}
        multiline
      />
      <Controller
        control={control}
        name="priority"
        render={({ field }) => (
          <ChipGroup
            label={t('issues.priority')}
            options={PRIORITIES.map((value) => ({ value, label: t(`issues.priorities.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="photoId"
        render={({ field }) => (
          <PhotoChooser jobId={jobId} finding="issue" value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <Segmented
            label={t('issues.status')}
            options={ISSUE_STATUSES.map((value) => ({ value, label: t(`issues.statuses.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
