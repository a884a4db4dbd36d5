import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, space, type Tone } from '@/constants/theme';
import { useCredits } from '@/hooks/useCredits';
import { usePro } from '@/hooks/usePro';
import { useSeePro } from '@/hooks/useSeePro';
import { useT } from '@/hooks/useT';
import { RestoreButton } from './RestoreButton';

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  onPress(): void;
}

function Tile({ icon, tone, label, value, onPress }: TileProps) {
  return (
    <Tappable aria-label={`${label} ${value}`} style={[cardSurface, styles.tile]} onPress={onPress}>
      <View style={styles.top}>
        <IconTile icon={icon} tone={tone} />
        <Icon name="chevron-forward" size={18} color={palette.muted} />
      </View>
      <Txt variant="detail" color={palette.muted}>
        {label}
      </Txt>
      <Txt variant="title">{value}</Txt>
    </Tappable>
  );
}

export function EntitlementTiles() {
  const t = useT();
  const credits = useCredits();
  const pro = usePro();
  const router = useRouter();
  const seePro = useSeePro();
  return (
    <View style={styles.block}>
      <View style={styles.tiles}>
        <Tile
          icon="sparkles-outline"
          tone="steel"
          label={t('store.credits')}
          value={String(credits ?? '')}
          onPress={() => router.push('/store')}
        />
        <Tile
          icon="ribbon-outline"
          tone={pro ? 'green' : 'amber'}
          label={t('common.pro')}
          value={t(pro ? 'store.pro.unlocked' : 'store.pro.locked')}
          onPress={seePro}
        />
      </View>
      <RestoreButton />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, minWidth: '45%', padding: space.md },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: space.sm,
  },
});
