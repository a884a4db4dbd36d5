import { View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Pill } from '@/components/common/Pill';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import type { Section } from '@/types/job';

/** What a template brings to a job. */
export function TemplateContents({ sections, checkCount }: { sections: Section[]; checkCount: number }) {
  const t = useT();
  const { language } = useLocale();
  return (
    <View style={layout.wrap}>
      {sections.map((section) => (
        <Pill key={section.key} icon="image-outline" label={sectionLabel(section, language)} />
      ))}
      {checkCount > 0 && (
        <Pill icon="checkbox-outline" label={t('templates.checkCount', { count: checkCount })} />
      )}
    </View>
  );
}
