import { expect, test } from 'vitest';
import type { Job } from '@/types/job';
import type { Photo } from '@/types/photo';
import { countMissingAfters } from './missingAfters';

const job = {
  sections: [
    { key: 'before', label: null, phase: 'before' },
    { key: 'after', label: null, phase: 'after' },
  ],
} as Job;
const before = (id: string, rest?: Partial<Photo>) => ({ id, section: 'before', ...rest }) as Photo;
const after = (beforePhotoId: string | null, rest?: Partial<Photo>) =>
  ({ section: 'after', beforePhotoId, ...rest }) as Photo;

test.each<[string, Photo[], number]>([
  ['no afters', [before('a'), before('b')], 2],
  ['as many afters, none paired', [before('a'), before('b'), after(null), after(null)], 0],
  ['a loose after among pairs', [before('a'), before('b'), after('a'), after(null)], 1],
  ['an after left out', [before('a'), after('a', { excluded: true })], 1],
  ['a before left out', [before('a', { excluded: true })], 0],
])('%s', (_name, photos, missing) => expect(countMissingAfters({ job, photos })).toBe(missing));
