import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { Photo } from '@/types/photo';
import { ChosenMark } from '../ChosenMark';
import { PhotoThumb } from '../PhotoThumb';
import type { Tile } from './usePhotoGrid';

export interface TileActions {
  onPress(photo: Photo): unknown;
  onLongPress?: (photo: Photo) => unknown;
}

interface PhotoTileProps extends Tile, TileActions {
  /** Given, the tile is a checkbox. */
  chosen?: boolean;
}

export function PhotoTile({ photo, name, pairNumber, chosen, onPress, onLongPress }: PhotoTileProps) {
  const t = useT();
  const pair = pairNumber && t('photos.list.pairNumber', { number: pairNumber });
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      aria-label={pair ? `${name}, ${pair}` : name}
      style={styles.tile}
      onPress={() => onPress(photo)}
      onLongPress={onLongPress && (() => onLongPress(photo))}
    >
      <View>
        <View style={photo.excluded && styles.faded}>
          <PhotoThumb photo={photo} />
        </View>
        {photo.excluded ? (
          <Badge icon="eye-off" label={t('photos.leftOut')} />
        ) : (
          !!pair && <Badge icon="link" label={pair} />
        )}
        {chosen !== undefined && <ChosenMark chosen={chosen} />}
      </View>
      {!!(photo.area || photo.caption) && (
        <View style={styles.words}>
          {!!photo.area && (
            <Txt variant="tag" color={palette.steelInk} numberOfLines={1}>
              {photo.area}
            </Txt>
          )}
          {!!photo.caption && (
            <Txt variant="tag" numberOfLines={2} style={styles.caption}>
              {photo.caption}
            </Txt>
          )}
        </View>
      )}
    </Tappable>
  );
}

function Badge({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={14} color={palette.ink} />
      <Txt variant="tag" maxFontSizeMultiplier={1.3}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  words: { paddingVertical: space.xs },
  faded: { opacity: 0.4 },
  caption: { fontWeight: '400' },
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.sm,
    backgroundColor: palette.card,
  },
});
