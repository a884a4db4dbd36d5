import { View } from 'react-native';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useT } from '@/hooks/useT';

const SHOWN = 5;

export function NameList({ names }: { names: string[] }) {
  const t = useT();
  if (names.length === 0) return null;
  const lines = names.slice(0, SHOWN).map((name) => `• ${name}`);
  if (names.length > SHOWN) lines.push(t('backup.andMore', { count: names.length - SHOWN }));
  return (
    <View>
      {lines.map((line, index) => (
        <Txt key={index} variant="detail" color={palette.mutedInk}>
          {line}
        </Txt>
      ))}
    </View>
  );
}
