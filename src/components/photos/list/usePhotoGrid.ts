import { useWindowDimensions } from 'react-native';
import { READABLE_WIDTH } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { usePhotoNames } from '@/hooks/usePhotoNames';
import { findPairs } from '@/report/photoPairs';
import { inRowsOf } from '@/report/photoRows';
import { photosBySection } from '@/report/photoSections';
import type { Section } from '@/types/job';
import type { Photo } from '@/types/photo';

export interface Tile {
  photo: Photo;
  name: string;
  pairNumber: number | undefined;
}

export type GridRow = { key: string; section: Section; endsSection: boolean } & (
  { kind: 'heading'; photos: Photo[] } | { kind: 'tiles'; tiles: Tile[]; columns: number }
);

const COLUMN_WIDTH = 118;

/** A job's photos as the rows of a virtualised list: for each section a heading, then its tiles. */
export function usePhotoGrid(job: JobPhotos) {
  const { width, fontScale } = useWindowDimensions();
  const nameOf = usePhotoNames(job);
  const columns = Math.max(
    2,
    Math.floor(Math.min(width, READABLE_WIDTH) / COLUMN_WIDTH / Math.max(1, fontScale / 1.3)),
  );
  const pairNumbers = new Map(
    findPairs(job, job.photos).flatMap(({ before, after }, index) =>
      [before, after].map(({ id }) => [id, index + 1]),
    ),
  );

  const data = photosBySection(job, job.photos).flatMap(({ section, photos }): GridRow[] => {
    const all = photos.map((photo) => ({
      photo,
      name: nameOf(photo),
      pairNumber: pairNumbers.get(photo.id),
    }));
    return [
      { key: section.key, section, endsSection: photos.length === 0, kind: 'heading', photos },
      ...inRowsOf(columns, all).map((tiles, index, rows): GridRow => {
        const endsSection = index === rows.length - 1;
        return { key: `${section.key} ${index}`, section, endsSection, kind: 'tiles', tiles, columns };
      }),
    ];
  });
  return { data, keyExtractor: (row: GridRow) => row.key, getItemType: (row: GridRow) => row.kind };
}
