import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BODY } from '@/constants/documents';
import { translator } from '@/locales';
import type { Page, Rect, Shape } from '@/types/document';
import { CHECK_RESULTS, PRIORITIES, type CheckItem, type Issue, type Signature } from '@/types/findings';
import type { Job } from '@/types/job';
import { ROTATIONS, type Photo } from '@/types/photo';
import { CALENDARS, LANGUAGES } from '@/types/preferences';
import { jobContent } from './jobContent';
import { jobDocument } from './jobDocument';
import { LAYOUTS, layouts } from './layouts';
import { turned } from './printCopy';
import { textWidth } from './text/font';

const NOW = new Date('2027-12-28T10:00:00+09:00').getTime();

// Each kind of text is written in letters of its own, which no label uses, so that it can be found again.
const LETTERS = { text: '鯖Ж', caption: '鰯Д', note: '鮪Б', issue: '鰹Ф', other: '鯛Ю' };
const writing = (letters: string, longest: number) => {
  const unit = fc.constantFrom(...letters.repeat(8), ...'。「」 \n');
  return fc.oneof(
    { weight: 6, arbitrary: fc.string({ unit, maxLength: Math.min(30, longest), size: 'max' }) },
    { weight: 1, arbitrary: fc.string({ unit, maxLength: longest, size: 'max' }) },
  );
};
const other = (longest: number) => writing(LETTERS.other, longest);
const side = fc.integer({ min: 20, max: 2048 });
const area = fc.constantFrom('', '浴室', 'キッチン', '鯛'.repeat(30));

const randomJob = fc.record({
  layout: fc.constantFrom(...LAYOUTS),
  cover: fc.boolean(),
  locale: fc.record({ language: fc.constantFrom(...LANGUAGES), calendar: fc.constantFrom(...CALENDARS) }),
  issuer: fc.record({
    name: other(60),
    details: other(300),
    sealPath: fc.constantFrom('seal.png', null),
    logoPath: fc.constantFrom('logo.png', null),
  }),
  job: fc.record({
    title: other(200),
    propertyName: other(200),
    address: other(300),
    addressee: other(200),
    draftText: writing(LETTERS.text, 6000),
    customerAbsent: fc.boolean(),
  }),
  photos: fc.array(
    fc.record({
      width: side,
      height: side,
      rotation: fc.constantFrom(...ROTATIONS),
      section: fc.constantFrom('before', 'after'),
      caption: writing(LETTERS.caption, 1500),
      area,
      takenAt: fc.constantFrom(NOW, null),
      beforePhotoId: fc.option(fc.nat(9).map(String)),
      excluded: fc.constantFrom(false, false, false, true),
    }),
    { maxLength: 14, size: 'max' },
  ),
  checks: fc.array(
    fc.record({
      area,
      label: other(60),
      reading: other(30),
      note: writing(LETTERS.note, 900),
      result: fc.constantFrom(...CHECK_RESULTS),
    }),
  ),
  issues: fc.array(
    fc.record({ description: writing(LETTERS.issue, 1500), priority: fc.constantFrom(...PRIORITIES) }),
  ),
  signerName: fc.option(other(40)),
  signatureLost: fc.boolean(),
});
type RandomJob = typeof randomJob extends fc.Arbitrary<infer Value> ? Value : never;

function layOut({ layout, cover, locale, issuer, signerName, ...input }: RandomJob): Page[] {
  const sections = ['before', 'after'].map((key) => ({ key, phase: key, label: null }));
  const job = {
    ...input.job,
    id: 'job',
    templateId: 'before-after',
    sections,
    createdAt: NOW,
    updatedAt: NOW,
  } as Job;
  const photos = input.photos.map(
    (photo, index) => ({ ...photo, id: String(index), marks: [], updatedAt: NOW }) as unknown as Photo,
  );
  const signature =
    signerName === null ? null : ({ signerName, signedAt: NOW, imagePath: 'signature.png' } as Signature);
  const content = jobContent(
    { job, photos, checks: input.checks as CheckItem[], issues: [], signature },
    locale,
    { photos: [], signatureImage: input.signatureLost },
  );
  const summary = input.issues.map((issue) => ({
    issue: { ...issue, createdAt: NOW } as Issue,
    photo: null,
    jobId: job.id,
  }));
  return jobDocument({ t: translator(locale.language), locale, issuer }, content, { layout, cover }, summary);
}

function inkOf(shape: Shape): Rect {
  if (shape.kind !== 'text') return shape;
  const width = textWidth(shape.text.replace(/。$/, ''), shape.style);
  const share = { left: 0, center: 0.5, right: 1 }[shape.style.align ?? 'left'];
  return { ...shape, x: shape.x + (shape.width - width) * share, width };
}

const SLACK = 0.01;
const overlap = (a: Rect, b: Rect) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > SLACK &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > SLACK;
const isOutside = ({ x, y, width, height }: Rect) =>
  !(x > -SLACK && y > -SLACK && x + width < BODY.width + SLACK && y + height < BODY.height + SLACK);
const isFooter = (shape: Shape) => shape.kind === 'text' && shape.y === BODY.height + 3;

const documents = fc.sample(randomJob, 150).map((input) => ({ input, pages: layOut(input) }));

test('every photo lands on exactly one page, in its own proportions and its layout’s slot', () => {
  for (const { input, pages } of documents) {
    const shapes = pages.flat().filter((shape) => shape.kind === 'photo');
    const included = input.photos.flatMap(({ excluded }, index) => (excluded ? [] : String(index)));
    expect(shapes.map(({ photo }) => photo.id).sort()).toEqual(included.sort());
    for (const { photo, slot, width, height } of shapes) {
      expect(slot).toEqual(layouts[input.layout].photoSlot);
      const own = turned(photo, photo.rotation);
      expect(width / height).toBeCloseTo(own.width / own.height);
    }
  }
});

test('every character lands on exactly one page', () => {
  const only = (letters: string, texts: string[]) =>
    texts.join('').replace(new RegExp(`[^${letters}]`, 'g'), '');
  for (const { input, pages } of documents) {
    const lines = pages.flat().flatMap((shape) => (shape.kind === 'text' ? shape.text : []));
    const expectAll = (letters: string, texts: string[]) =>
      expect(only(letters, lines).length).toBe(only(letters, texts).length);
    const captions = input.photos.flatMap(({ caption, excluded }) => (excluded ? [] : caption));
    const hasRowPerPhoto = input.layout === 'inspection' && input.checks.length === 0;
    const { showsChecks } = layouts[input.layout];

    expect(only(LETTERS.text, lines)).toBe(only(LETTERS.text, [input.job.draftText]));
    expectAll(LETTERS.caption, hasRowPerPhoto ? [...captions, ...captions] : captions);
    expectAll(LETTERS.note, showsChecks ? input.checks.map(({ note }) => note) : []);
    expectAll(
      LETTERS.issue,
      input.issues.map(({ description }) => description),
    );
  }
});

test('no page is blank, and nothing leaves the margins or covers anything but the seal', () => {
  for (const page of documents.flatMap(({ pages }) => pages)) {
    const body = page.filter((shape) => !isFooter(shape));
    const content = body.filter((shape) => shape.kind !== 'box');
    const ink = content.filter((shape) => !('path' in shape && shape.path === 'seal.png')).map(inkOf);
    expect(content.length).toBeGreaterThan(0);
    expect(body.map(inkOf).filter(isOutside)).toEqual([]);
    expect(ink.filter((a) => ink.some((b) => a !== b && overlap(a, b)))).toEqual([]);
  }
});
