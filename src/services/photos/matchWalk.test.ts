import { expect, test } from 'vitest';
import type { Sectioned } from '@/report/photoSections';
import { photoRow } from '../../../test/support/photoJobs';
import {
  afterFailing,
  afterShooting,
  afterSkipping,
  nextMatch,
  WALK_START,
  withFresh,
  type MatchWalk,
} from './matchWalk';

const job: Sectioned = {
  sections: (['before', 'after'] as const).map((key) => ({ key, phase: key, label: null })),
};
const photos = [
  ...[...'abcde'].map((id, order) => photoRow(id, { order, excluded: id === 'e' })),
  photoRow('after b', { section: 'after', beforePhotoId: 'b', order: 5 }),
];

/** The before that is shown at the start and after each step. No shot is stored meanwhile. */
function shown(steps: ('shoot' | 'skip' | 'fail')[], start: MatchWalk = WALK_START) {
  const walks = [start];
  for (const step of steps) {
    const walk = walks.at(-1)!;
    const { target, waiting } = nextMatch(job, photos, walk);
    const next = step === 'skip' ? afterSkipping(walk, target!, waiting) : afterShooting(walk, target!);
    walks.push(step === 'fail' ? afterFailing(next, 'shot', target) : next);
  }
  return walks.map((walk) => nextMatch(job, photos, walk).target?.id ?? '-').join('');
}

test('each press moves on to the next before that lacks an after and isn’t left out', () => {
  expect(shown(['shoot', 'shoot', 'shoot'])).toBe('acd-');
});

test('a skipped before comes round again, and skipping the last one stops the pairing', () => {
  expect(shown(['skip', 'shoot', 'shoot', 'skip'])).toBe('acda-');
});

test('a failed shot brings its before back', () => {
  expect(shown(['fail', 'shoot'])).toBe('aac');
});

test('a before chosen for a retake is where the walk goes on from', () => {
  expect(shown(['shoot'], { ...WALK_START, chosenId: 'b' })).toBe('bc');
});

test('a new before gets the next after, and only one, even before it is stored', () => {
  const walk = withFresh({ ...WALK_START, chosenId: null }, { id: 'a', area: 'Hall' });
  const { partner } = nextMatch(job, [], walk);
  expect(partner).toEqual({ id: 'a', area: 'Hall' });

  for (const stored of [[], [photoRow('a')]]) {
    expect(nextMatch(job, stored, afterShooting(walk, partner!)).partner).toBeUndefined();
  }
});
