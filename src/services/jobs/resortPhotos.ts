import type { Db } from '@/db/database';
import { selectPhotos } from '@/db/jobRecord';
import { updatePhotoRows } from '@/db/photos';
import type { Job, Section } from '@/types/job';
import { AppError } from '@/utils/errors';
import { idsOf } from '@/utils/lists';

/** Where a section's photos belong: in itself, else the same phase, else the same position, else the first. */
function successorOf(section: Section, from: Section[], to: Section[]): Section {
  const inPhase = (sections: Section[]) => sections.filter(({ phase }) => phase === section.phase);
  const successor =
    to.find(({ key }) => key === section.key) ??
    inPhase(to)[inPhase(from).indexOf(section)] ??
    inPhase(to)[0] ??
    to[from.indexOf(section)] ??
    to[0];
  if (!successor) throw new AppError('templates.errors.noSections');
  return successor;
}

export async function resortPhotos(db: Db, job: Job, sections: Section[], now: number) {
  const photos = await selectPhotos(db, job.id);
  for (const section of job.sections) {
    const { key } = successorOf(section, job.sections, sections);
    if (key === section.key) continue;
    const moving = photos.filter((photo) => photo.section === section.key);
    await updatePhotoRows(db, idsOf(moving), { section: key }, now);
  }
}
