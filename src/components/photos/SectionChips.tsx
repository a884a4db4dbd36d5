import { ChipGroup } from '@/components/common/ChipGroup';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import type { Section } from '@/types/job';

interface SectionChipsProps {
  sections: Section[];
  value: string | undefined;
  hideLabel?: boolean;
  onChange(key: string): unknown;
}

export function SectionChips({ sections, onChange, ...choice }: SectionChipsProps) {
  const t = useT();
  const { language } = useLocale();
  return (
    <ChipGroup
      label={t('photos.section')}
      options={sections.map((section) => ({ value: section.key, label: sectionLabel(section, language) }))}
      onChange={(key) => key !== choice.value && onChange(key)}
      {...choice}
    />
  );
}
