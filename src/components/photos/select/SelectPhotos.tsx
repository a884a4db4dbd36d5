import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { tick } from '@/components/common/haptics';
import { Screen } from '@/components/common/Screen';
import { space } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import type { Photo } from '@/types/photo';
import { SectionHeading } from '../list/SectionHeading';
import { TileRow } from '../list/TileRow';
import { usePhotoGrid, type GridRow } from '../list/usePhotoGrid';
import { NoPhotoScreen } from '../NoPhotoScreen';
import { SelectionBar } from './SelectionBar';

export function SelectPhotos({ job, firstChosenId }: { job: JobPhotos; firstChosenId?: string }) {
  const t = useT();
  const { language } = useLocale();
  const grid = usePhotoGrid(job);
  const [chosenIds, setChosenIds] = useState(new Set(firstChosenId ? [firstChosenId] : []));
  const chosen = job.photos.filter(({ id }) => chosenIds.has(id));

  const areChosen = (photos: Photo[]) => photos.every(({ id }) => chosenIds.has(id));
  function toggle(photos: Photo[]) {
    tick();
    const next = areChosen(photos)
      ? chosen.filter((photo) => !photos.includes(photo))
      : [...chosen, ...photos];
    setChosenIds(new Set(next.map(({ id }) => id)));
  }

  function renderRow({ item: row }: { item: GridRow }) {
    if (row.kind === 'tiles') {
      return (
        <TileRow
          tiles={row.tiles}
          columns={row.columns}
          chosenIds={chosenIds}
          onPress={(photo) => toggle([photo])}
        />
      );
    }
    const section = sectionLabel(row.section, language);
    const choice = areChosen(row.photos) ? 'none' : 'all';
    return (
      <SectionHeading label={section} count={row.photos.length}>
        {row.photos.length > 0 && (
          <Button
            label={t(`photos.selecting.${choice}`)}
            aria-label={t(`photos.selecting.${choice}In`, { section })}
            variant="tinted"
            onPress={() => toggle(row.photos)}
          />
        )}
      </SectionHeading>
    );
  }

  const title = t('photos.selecting.title');
  if (job.photos.length === 0) return <NoPhotoScreen title={title} />;
  return (
    <Screen
      scroll={false}
      title={title}
      subtitle={
        chosen.length > 0 ? t('photos.selecting.count', { count: chosen.length }) : t('photos.selecting.hint')
      }
      footer={<SelectionBar job={job} chosen={chosen} onDone={() => setChosenIds(new Set())} />}
    >
      <FlashList {...grid} renderItem={renderRow} contentContainerStyle={styles.content} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
});
