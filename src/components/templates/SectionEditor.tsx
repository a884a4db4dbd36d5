import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/FormField';
import { IconButton } from '@/components/common/IconButton';
import { layout } from '@/components/common/layout';
import { Segmented } from '@/components/common/Segmented';
import { Txt } from '@/components/common/Txt';
import { SECTION_LABEL_LIMIT } from '@/constants/jobs';
import { useT } from '@/hooks/useT';
import type { NamedSections } from '@/services/jobs/jobRules';
import { PHASES } from '@/types/job';

interface SectionEditorProps {
  control: Control<NamedSections>;
  index: number;
  count: number;
  onMove(to: number): void;
  onRemove(): void;
}

export function SectionEditor({ control, index, count, onMove, onRemove }: SectionEditorProps) {
  const t = useT();
  const { value, onChange } = useController({ control, name: `sections.${index}.phase` }).field;
  const place = { number: index + 1 };
  return (
    <Card>
      <View style={layout.row}>
        <Txt variant="heading" style={layout.fill}>
          {t('templates.sections.numbered', place)}
        </Txt>
        <IconButton
          icon="arrow-up"
          label={t('templates.sections.moveUp', place)}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('templates.sections.moveDown', place)}
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
        />
      </View>
      <FormField
        control={control}
        name={`sections.${index}.label`}
        label={t('templates.sections.name', place)}
        hideLabel
        placeholder={t('templates.sections.nameExample')}
        limit={SECTION_LABEL_LIMIT}
        trailing={
          count > 1 && (
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t('templates.sections.remove', place)}
              onPress={onRemove}
            />
          )
        }
      />
      <Segmented
        label={t('templates.sections.phase', place)}
        hideLabel
        options={PHASES.map((phase) => ({ value: phase, label: t(`templates.phases.${phase}`) }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
