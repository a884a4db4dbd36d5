import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormField } from '@/components/common/FormField';
import { Sheet } from '@/components/common/Sheet';
import { MAX_AREA_CHARACTERS } from '@/constants/photos';
import { useAreas } from '@/hooks/useAreas';
import { useT } from '@/hooks/useT';
import { wordingRules } from '@/services/photos/editPhotos';
import { foldText } from '@/utils/foldText';

interface AreaSheetProps {
  jobId: string;
  /** Undefined when the photos differ. */
  value: string | undefined;
  onPick(area: string): unknown;
  onClose(): void;
}

const areaRules = wordingRules.pick({ area: true });

export function AreaSheet({ jobId, value, onPick, onClose }: AreaSheetProps) {
  const t = useT();
  const areas = [...new Set(['', ...useAreas(jobId), value ?? ''])];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(areaRules),
    defaultValues: { area: '' },
  });
  const pick = (area: string) => {
    onClose();
    onPick(area);
  };
  // ｷｯﾁﾝ must not become a second heading beside キッチン.
  const pickTyped = handleSubmit(({ area }) =>
    pick(areas.find((known) => foldText(known) === foldText(area)) ?? area),
  );

  return (
    <Sheet
      title={t('photos.area')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <FormField
          control={control}
          name="area"
          label={t('photos.areas.other')}
          placeholder={t('photos.areas.example')}
          limit={MAX_AREA_CHARACTERS}
          returnKeyType="done"
          onSubmitEditing={() => formState.isDirty && pickTyped()}
          trailing={formState.isDirty && <Button label={t('photos.areas.use')} onPress={pickTyped} />}
        />
      }
    >
      <ChipGroup
        label={t('photos.area')}
        hideLabel
        options={areas.map((area) => ({ value: area, label: area || t('photos.areas.none') }))}
        value={value}
        onChange={pick}
      />
    </Sheet>
  );
}
