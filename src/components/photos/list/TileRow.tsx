import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { space } from '@/constants/theme';
import { PhotoTile, type TileActions } from './PhotoTile';
import type { Tile } from './usePhotoGrid';

interface TileRowProps extends TileActions {
  tiles: Tile[];
  columns: number;
  chosenIds?: ReadonlySet<string>;
}

export function TileRow({ tiles, columns, chosenIds, ...actions }: TileRowProps) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, column) => {
        const tile = tiles[column];
        // Keyed by column, so that the list can recycle a row's views for other photos.
        if (!tile) return <View key={column} style={layout.fill} />;
        return <PhotoTile key={column} {...tile} chosen={chosenIds?.has(tile.photo.id)} {...actions} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
});
