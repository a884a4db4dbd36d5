import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { FormField } from '@/components/common/FormField';
import { Labelled } from '@/components/common/Labelled';
import { Sheet } from '@/components/common/Sheet';
import { EditorFooter } from '@/components/issues/EditorFooter';
import { PhotoChooser } from '@/components/photos/PhotoChooser';
import { MAX_CHECK_CHARACTERS } from '@/constants/findings';
import { useAction } from '@/hooks/useAction';
import { useSignatureGuard } from '@/hooks/useSignatureGuard';
import { useT } from '@/hooks/useT';
import { deleteCheck } from '@/services/checks/deleteCheck';
import { BLANK_CHECK, checkSchema, saveCheck, type CheckDraft } from '@/services/checks/saveCheck';
import { AreaChoices } from './AreaChoices';
import { ResultButtons } from './ResultButtons';

export function CheckSheet({ draft, onClose }: { draft: CheckDraft; onClose(): void }) {
  const t = useT();
  const { id, jobId } = draft;
  const mayChange = useSignatureGuard(jobId);
  const save = useAction(saveCheck);
  const remove = useAction(deleteCheck);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(checkSchema), defaultValues: { ...BLANK_CHECK, ...draft } });

  const submit = handleSubmit(async (fields) => {
    if (!isDirty || ((await mayChange()) && (await save.run({ ...fields, id, jobId })))) onClose();
  });
  const onDelete = id ? async () => (await mayChange()) && remove.run(id).then(onClose) : undefined;
  const textField = (name: keyof typeof MAX_CHECK_CHARACTERS) => ({
    control,
    name,
    label: t(`checks.${name}`),
    limit: MAX_CHECK_CHARACTERS[name],
  });

  const naming = (
    <>
      <FormField {...textField('label')} placeholder={t('checks.labelExample')} autoFocus={!id} />
      <FormField {...textField('area')} />
      <Controller
        control={control}
        name="area"
        render={({ field }) => <AreaChoices jobId={jobId} value={field.value} onChange={field.onChange} />}
      />
    </>
  );
  return (
    <Sheet
      title={draft.label ?? t('checks.add')}
      dirty={isDirty}
      onClose={onClose}
      footer={<EditorFooter subject="checks" saving={isSubmitting} onSave={submit} onDelete={onDelete} />}
    >
      {!id && naming}
      <Labelled label={t('checks.result')}>
        <Controller
          control={control}
          name="result"
          render={({ field }) => (
            <ResultButtons label={t('checks.result')} value={field.value} onChange={field.onChange} />
          )}
        />
      </Labelled>
      <FormField {...textField('reading')} placeholder={t('checks.readingExample')} autoCapitalize="none" />
      <FormField {...textField('note')} multiline />
      <Controller
        control={control}
        name="photoId"
        render={({ field }) => (
          <PhotoChooser
            jobId={jobId}
            finding="check"
            area={draft.area}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {!!id && naming}
    </Sheet>
  );
}
