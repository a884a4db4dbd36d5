import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { PhraseChips } from '@/components/phrases/PhraseChips';
import { MAX_CAPTION_CHARACTERS } from '@/constants/photos';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { editPhotos, withPhrase, wordingRules } from '@/services/photos/editPhotos';
import { rememberPhrase } from '@/services/phrases';

interface CaptionSheetProps {
  jobId: string;
  ids: string[];
  /** Undefined when the photos differ. */
  value: string | undefined;
  onSaved(): void;
  onClose(): void;
}

const captionRules = wordingRules.pick({ caption: true });

/** One caption for many photos. */
export function CaptionSheet({ jobId, ids, value, onSaved, onClose }: CaptionSheetProps) {
  const t = useT();
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(captionRules),
    defaultValues: { caption: value ?? '' },
  });
  const save = useAction(async (services, caption: string) => {
    await editPhotos(services, ids, { caption });
    onSaved();
    await rememberPhrase(services, 'caption', caption);
  });
  const addPhrase = (phrase: string) =>
    setValue('caption', withPhrase(getValues('caption'), phrase), { shouldDirty: true });

  return (
    <Sheet
      title={t('photos.selecting.captionTitle', { count: ids.length })}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          busy={save.busy}
          disabled={!formState.isDirty}
          onPress={handleSubmit(({ caption }) => save.run(caption))}
        />
      }
    >
      {value === undefined && <Notice tone="amber" message={t('photos.selecting.replacesCaptions')} />}
      <FormField
        control={control}
        name="caption"
        label={t('photos.caption')}
        placeholder={t('photos.captionExample')}
        limit={MAX_CAPTION_CHARACTERS}
      />
      <PhraseChips jobId={jobId} kind="caption" onPick={addPhrase} />
    </Sheet>
  );
}
