import { ScrollView } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { layout } from '@/components/common/layout';
import { useAreas } from '@/hooks/useAreas';

interface AreaChoicesProps {
  jobId: string;
  value: string;
  onChange(area: string): void;
}

export function AreaChoices({ jobId, value, onChange }: AreaChoicesProps) {
  const areas = useAreas(jobId);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.row}
    >
      {areas.map((area) => (
        <Chip key={area} label={area} selected={area === value.trim()} onPress={() => onChange(area)} />
      ))}
    </ScrollView>
  );
}
