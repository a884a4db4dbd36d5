import { useWindowDimensions } from 'react-native';
import { READABLE_WIDTH } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { usePhotoNames } from '@/hooks/usePhotoNames';
import { findPairs } from '@/report/photoPairs';
import { photosBySection } from '@/report/photoSections';
import type { Section } from '@/types/job';
import type { Photo } from '@/types/photo';
import { inGroupsOf } from '@/utils/lists';

export interface Tile {
  photo: Photo;
  name: string;
  pairNumber: number | undefined;
}

export type GridRow = { key: string; section: Section; endsSection: boolean } & (
  | { kind: 'heading'; photos: Photo[] }
  | {
      kind: 'tiles';
      tiles: Tile[];
      columns: number;
      /** On the last row of a folded section, how many photos the section has. */ foldedCount?: number;
    }
);

const COLUMN_WIDTH = 118;
const FOLDED_ROWS = 3;

/** A job's photos as the rows of a virtualised list: for each section a heading, then its tiles. */
export function usePhotoGrid(job: JobPhotos, mayFold?: (section: Section) => boolean) {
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
    const rows = inGroupsOf(columns, all);
    // Hiding one row behind a button would save no room.
    const folded = rows.length > FOLDED_ROWS + 1 && mayFold?.(section);
    return [
      { key: section.key, section, endsSection: photos.length === 0, kind: 'heading', photos },
      ...(folded ? rows.slice(0, FOLDED_ROWS) : rows).map((tiles, index, shown): GridRow => {
        const endsSection = index === shown.length - 1;
        const foldedCount = folded && endsSection ? photos.length : undefined;
        return {
          key: `${section.key} ${index}`,
          section,
          endsSection,
          kind: 'tiles',
          tiles,
          columns,
          foldedCount,
        };
      }),
    ];
  });
  return { data, keyExtractor: (row: GridRow) => row.key, getItemType: (row: GridRow) => row.kind };
}
