import type { Section } from '@/types/job';
import type { Photo } from '@/types/photo';
import { inGroupsOf } from '@/utils/lists';
import { findPairs } from './photoPairs';
import { sectionOf, type Sectioned } from './photoSections';

export interface NumberedPhoto {
  /** From 1, through the whole job. */
  number: number;
  photo: Photo;
  section: Section;
}

/** What stands under one heading. */
interface PhotoGroup {
  /** One section or, for pairs, the before's and the after's. */
  sections: Section[];
  /** May be empty. */
  area: string;
  paired: boolean;
  /** Two across: a before with its after, or one or two single photos. */
  rows: NumberedPhoto[][];
}

interface ArrangedPhotos {
  groups: PhotoGroup[];
  /** The same photos by number. */
  photos: NumberedPhoto[];
}

/** Areas come as first met. Photos without one lead, so that they never seem to belong under a name. */
function byArea<Item>(items: Item[], areaOf: (item: Item) => string): [string, Item[]][] {
  const areas = new Map<string, Item[]>([['', []]]);
  for (const item of items) {
    const members = areas.get(areaOf(item)) ?? [];
    members.push(item);
    areas.set(areaOf(item), members);
  }
  return [...areas].filter(([, members]) => members.length > 0);
}

/** The one order and numbering of a job's photos for every recipient. Excluded photos are left out. */
export function arrangePhotos(job: Sectioned, jobPhotos: Photo[]): ArrangedPhotos {
  const shown = jobPhotos.filter((photo) => !photo.excluded);
  const pairs = findPairs(job, shown);
  const inPair = new Set(pairs.flatMap(({ before, after }) => [before, after]));

  const groups: PhotoGroup[] = [];
  const photos: NumberedPhoto[] = [];
  function numbered(photo: Photo, section: Section) {
    const entry = { number: photos.length + 1, photo, section };
    photos.push(entry);
    return entry;
  }

  for (const section of job.sections) {
    for (const afterSection of job.sections) {
      const between = pairs.filter(
        ({ before, after }) => sectionOf(job, before) === section && sectionOf(job, after) === afterSection,
      );
      for (const [area, members] of byArea(between, ({ before, after }) => before.area || after.area)) {
        const rows = members.map(({ before, after }) => [
          numbered(before, section),
          numbered(after, afterSection),
        ]);
        groups.push({ sections: [section, afterSection], area, paired: true, rows });
      }
    }
    const singles = shown.filter((photo) => sectionOf(job, photo) === section && !inPair.has(photo));
    for (const [area, members] of byArea(singles, (photo) => photo.area)) {
      const entries = members.map((photo) => numbered(photo, section));
      groups.push({ sections: [section], area, paired: false, rows: inGroupsOf(2, entries) });
    }
  }
  return { groups, photos };
}
