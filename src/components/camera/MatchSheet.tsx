import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TileRow } from '@/components/photos/list/TileRow';
import { usePhotoGrid } from '@/components/photos/list/usePhotoGrid';
import { space } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useT } from '@/hooks/useT';

interface MatchSheetProps {
  job: JobPhotos;
  value: string | undefined;
  onPick(beforeId: string | null): void;
  onClose(): void;
}

/** Every before, with its area and whether it has its after, to choose the next one to match. */
export function MatchSheet({ job, value, onPick, onClose }: MatchSheetProps) {
  const t = useT();
  const { data, keyExtractor } = usePhotoGrid(job);
  const rows = data.flatMap((row) => (row.kind === 'tiles' && row.section.phase === 'before' ? row : []));
  const chosenIds = new Set(value ? [value] : []);
  const pick = (beforeId: string | null) => {
    onClose();
    onPick(beforeId);
  };
  return (
    <Sheet
      title={t('camera.matching.choose')}
      scroll={false}
      onClose={onClose}
      footer={
        <Button
          label={t('camera.matching.pause')}
          icon="unlink"
          variant="neutral"
          onPress={() => pick(null)}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={keyExtractor}
        renderItem={({ item }) => (
          <TileRow
            tiles={item.tiles}
            columns={item.columns}
            chosenIds={chosenIds}
            onPress={({ id }) => pick(id)}
          />
        )}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md },
});
