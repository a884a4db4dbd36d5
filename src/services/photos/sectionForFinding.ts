import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import type { Finding } from '@/constants/templates/define';
import { sectionOf } from '@/report/photoSections';
import type { Section } from '@/types/job';
import type { Photo } from '@/types/photo';
import { latestShot } from './latestShot';

const BUILT_IN_SECTIONS = BUILT_IN_TEMPLATES.flatMap(({ sections }) => sections);

/** Where a photo of an issue or a check goes: the section meant for it, or else where the last shot went. */
export function sectionForFinding(job: { sections: Section[]; photos: Photo[] }, finding: Finding) {
  const meant = BUILT_IN_SECTIONS.filter(({ holds }) => holds === finding).map(({ key }) => key);
  return (
    job.sections.find(({ key }) => meant.includes(key)) ??
    sectionOf(job, { section: latestShot(job.photos)?.section ?? '' })
  );
}
