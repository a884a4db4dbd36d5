import { SHARE_LIFETIME_MS } from '@tsuzuri/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import type { Mark, Photo } from '@/types/photo';
import { createMemoryShares } from '../../../dev/links/memory';
import { outlinePdf, plainImage } from '../../../dev/server/sampleShare';
import { withJobs } from '../../../test/support/documents';
import { drawPhotoFile, rotationOf } from '../../../test/support/photos';
import { readPixels } from '../../../test/support/pixels';
import { testServices } from '../../../test/support/services';
import { loadCompany, saveTradeName } from '../company';
import { deleteIssue } from '../issues/deleteIssue';
import { loadJobPreview } from '../jobPreview';
import { loadJobRecord } from '../jobRecord';
import { createJob } from '../jobs/createJob';
import { deleteJob } from '../jobs/deleteJob';
import { updateJob } from '../jobs/updateJob';
import { deletePhotos } from '../photos/deletePhotos';
import { editPhotos } from '../photos/editPhotos';
import { importPhoto } from '../photos/importPhoto';
import { ServerError } from '../ports/server';
import { savePreferences } from '../preferences';
import { saveSignature } from '../signature/saveSignature';
import { createLink, type LinkTask } from './createLink';
import { findExposingLinks } from './exposingLinks';
import { listLinks } from './listLinks';
import { revokeLinks, sendPendingRevokes } from './revoke';

const mask = (x: number): Mark => ({ kind: 'mask', from: { x, y: 0.1 }, to: { x: x + 0.2, y: 0.3 } });

async function setUp() {
  const s = testServices();
  const faults = { beforeCall: (_call: string, _name?: string): void | Promise<void> => undefined };
  const server = createMemoryShares({ files: s.files, beforeCall: (...call) => faults.beforeCall(...call) });
  s.shares = server;
  let printedHtml = '';
  s.printer = { print: (html) => ((printedHtml = html), s.writeTemporary(outlinePdf(), 'pdf')) };
  const { id: jobId } = await createJob(s, { templateId: 'before-after', propertyName: 'コーポ青葉' });
  const addPhoto = async (fields: Partial<Photo> = {}, orientation = 1) => {
    const uri = await drawPhotoFile(s, { width: 160, height: 120, orientation, withPosition: true });
    return importPhoto(s, { jobId, section: 'before', uri, ...fields });
  };
  return {
    s,
    server,
    faults,
    jobId,
    addPhoto,
    photo: await addPhoto(),
    status: async () => (await loadJobRecord(s, jobId)).job.status,
    async share(task?: LinkTask) {
      const made = await createLink(s, jobId, task);
      return { ...made, ...server.open(made.link.token)!, printedHtml };
    },
  };
}

describe('what a link holds', () => {
  test('a pair stands side by side under its area, and the job counts as sent', async () => {
    const { s, jobId, addPhoto, share, status } = await setUp();
    const before = await addPhoto({ area: '浴室', caption: 'カビ' });
    await addPhoto({ section: 'after', area: '浴室', beforePhotoId: before.id });
    const { link, report } = await share();
    expect(report.sections).toMatchObject([
      {
        heading: 'Before / After',
        areas: [{ name: '浴室', rows: [[{ label: 'Before', caption: 'カビ' }, { label: 'After' }]] }],
      },
      { heading: 'Before', areas: [{ rows: [[{ number: 3, label: '' }]] }] },
    ]);
    expect(await status()).toBe('sent');
    expect(await listLinks(s, jobId)).toMatchObject([
      { url: link.url, outdated: false, revokePending: false },
    ]);
  });

  test('no coordinates, EXIF, replaced draft or excluded photo', async () => {
    const { s, jobId, addPhoto, share } = await setUp();
    await updateJob(s, jobId, { lat: 35.123456, lng: 139.654321, draftText: 'rough', finalText: 'Polished' });
    await addPhoto({ excluded: true, caption: 'private' });
    const { report, received } = await share();
    expect(report.text).toBe('Polished');
    expect(JSON.stringify(report)).not.toMatch(/35\.12|139\.65|rough|private/);
    expect([...received.keys()].sort()).toEqual(['photo-1.jpg', 'report.pdf']);
    expect((await sharp(received.get('photo-1.jpg')).metadata()).exif).toBeUndefined();
  });

  test("every EXIF orientation is upright, and the user's rotation is applied", async () => {
    const { addPhoto, share } = await setUp();
    for (let orientation = 2; orientation <= 8; orientation++) await addPhoto({}, orientation);
    await addPhoto({ rotation: 90 });
    const { received } = await share();
    for (let number = 1; number <= 9; number++) {
      expect(rotationOf(await readPixels(received.get(`photo-${number}.jpg`)!))).toBe(number === 9 ? 90 : 0);
    }
  });

  test('00:30 on 1 February in Tokyo is February, and the PDF has a readable name', async () => {
    const { s, jobId, share } = await setUp();
    await savePreferences(s, { language: 'ja' });
    await updateJob(s, jobId, {
      createdAt: Date.parse('2027-02-01T00:30+09:00'),
      title: '報告書 1/7 髙﨑様邸#201',
    });
    expect((await share()).report).toMatchObject({
      language: 'ja',
      utcOffsetMinutes: 540,
      date: '2027年2月1日（月）',
      pdfFileName: '2027-02-01_コーポ青葉_報告書 1-7 髙﨑様邸-201.pdf',
    });
  });

  test('a damaged photo is left out, and the user is told', async () => {
    const { s, addPhoto, share } = await setUp();
    await s.files.documents.write((await addPhoto()).filePath, 'damaged');
    const { photosLeftOut, files } = await share();
    expect([photosLeftOut, files.length]).toEqual([1, 2]);
  });

  test('the page, the PDF and the digest are of one state of the job, whatever is written meanwhile', async () => {
    const { s, jobId, share } = await setUp();
    const { size } = s.files.documents;
    let edits = 0;
    s.files.documents.size = (path) =>
      updateJob(s, jobId, { draftText: `Edit ${++edits}` }).then(() => size(path));
    await updateJob(s, jobId, { draftText: 'As read' });
    const { report, printedHtml } = await share();
    expect(report.text).toBe('As read');
    expect(printedHtml).toContain('As read');
    expect(await listLinks(s, jobId)).toMatchObject([{ outdated: true }]);
  });

  test('a lost seal is drawn again', async () => {
    const { s, share } = await setUp();
    await saveTradeName(s, '山田工務');
    const path = (await loadCompany(s)).sealPath!;
    const seal = await s.files.documents.readBase64(path);
    await s.files.documents.remove(path);
    const { received, printedHtml } = await share();
    expect(Buffer.from(received.get('seal.png')!).toString('base64')).toBe(seal);
    expect(printedHtml).toContain(seal);
  });

  test('the page and the PDF say alike that a signature’s image is lost, and the preview warns', async () => {
    const { s, jobId, share } = await setUp();
    const png = await plainImage(90, 30).png().toBuffer();
    await s.files.documents.remove((await saveSignature(s, { jobId, signerName: '佐藤', png })).imagePath);
    const { report, printedHtml } = await share();
    expect(report.signature).toBeNull();
    expect(report.signatureNote).toMatch(/^Signed by 佐藤 .*is not shown\.$/s);
    for (const line of report.signatureNote.split('\n')) expect(printedHtml).toContain(line);
    expect((await loadJobPreview(s, jobId)).gaps.signatureImage).toBe(true);
  });

  test('it says what happened after signing', async () => {
    const { s, jobId, addPhoto, share } = await setUp();
    const note = async () => (await share()).report.signatureNote;
    await updateJob(s, jobId, { customerAbsent: true });
    expect(await note()).toContain('Customer absent');
    await saveSignature(s, { jobId, signerName: '佐藤', png: await plainImage(90, 30).png().toBuffer() });
    expect(await note()).toBe('');
    await updateJob(s, jobId, { draftText: 'Written that evening' });
    expect(await note()).toContain('Text updated');
    await addPhoto();
    expect(await note()).toBe('This report was changed after signing.');
  });
});

describe('a link that is not finished', () => {
  test.each([
    [new ServerError(422, 'file_mismatch'), 'links.errors.server'],
    [new ServerError(413, 'too_many_pixels'), 'links.errors.tooLarge'],
  ])('is deleted after a failed file, and the job stays a draft: %s', async (failure, key) => {
    const { s, server, faults, jobId, share, status } = await setUp();
    faults.beforeCall = (_call, name) => (name === 'photo-1.jpg' ? Promise.reject(failure) : undefined);
    await expect(share()).rejects.toMatchObject({ key });
    expect([server.held.size, await status(), await listLinks(s, jobId)]).toEqual([0, 'draft', []]);
    expect(await s.files.cache.list('outbox')).toEqual([]);
  });

  test('is deleted on cancel, even as the last byte goes', async () => {
    const { server, share, status } = await setUp();
    const cancel = new AbortController();
    const task = {
      signal: cancel.signal,
      onUpload: (sent: number, total: number) => sent === total && cancel.abort(),
    };
    await expect(share(task)).rejects.toMatchObject({ key: 'common.errors.cancelled' });
    expect([server.held.size, await status()]).toEqual([0, 'draft']);
  });

  test('is deleted at the next start if the app is killed, but not while it is under way', async () => {
    const { s, server, faults, share, status } = await setUp();
    await new Promise<void>((uploading) => {
      faults.beforeCall = (call) => (call === 'upload' ? new Promise(() => uploading()) : undefined);
      void share();
    });
    await sendPendingRevokes(s);
    expect(server.held.size).toBe(1);
    await sendPendingRevokes(testServices({ folder: s.folder, shares: server }));
    expect([server.held.size, await status()]).toEqual([0, 'draft']);
  });

  test('is not begun offline', async () => {
    const { s, share } = await setUp();
    s.phone.setOnline(false);
    await expect(share()).rejects.toMatchObject({ key: 'links.errors.offline' });
  });
});

describe('afterwards', () => {
  test('a link is outdated by an edit, not by the language, and is listed until it expires', async () => {
    const { s, jobId, photo, share } = await setUp();
    await share();
    await savePreferences(s, { language: 'ja' });
    expect(await listLinks(s, jobId)).toMatchObject([{ outdated: false }]);
    await editPhotos(s, [photo.id], { caption: '交換前' });
    expect(await listLinks(s, jobId)).toMatchObject([{ outdated: true }]);
    s.now = () => Date.now() + SHARE_LIFETIME_MS;
    expect(await listLinks(s, jobId)).toEqual([]);
  });

  test('a link is outdated by a change to an issue that it carries from an earlier visit', async () => {
    const jobs = [
      { id: 'january', createdAt: '2027-01-01', issues: [{ description: 'Loose tile' }] },
      { previousJobId: 'january', createdAt: '2027-02-01' },
    ];
    const { services: s, jobIds } = await withJobs({
      pro: true,
      company: { issueSummaryEnabled: true },
      jobs,
    });
    const [january, february] = jobIds as [string, string];
    s.shares = createMemoryShares({ files: s.files });
    s.printer = { print: () => s.writeTemporary(outlinePdf(), 'pdf') };
    await createLink(s, february);
    expect(await listLinks(s, february)).toMatchObject([{ outdated: false }]);
    await deleteIssue(s, (await loadJobRecord(s, january)).issues[0]!.id);
    expect(await listLinks(s, february)).toMatchObject([{ outdated: true }]);
  });

  test('a new mask or leaving out finds the links that still show the photo', async () => {
    const { s, jobId, photo, addPhoto, share } = await setUp();
    await editPhotos(s, [photo.id], { marks: [mask(0.1), mask(0.4)] });
    await share();
    await addPhoto({ marks: [mask(0.7)], excluded: true });
    const exposedAfter = async (changes: Partial<Photo>) => {
      await editPhotos(s, [photo.id], changes);
      return (await findExposingLinks(s, jobId)).length;
    };
    expect(await exposedAfter({ marks: [mask(0.4), { ...mask(0.7), kind: 'circle' } as Mark] })).toBe(0);
    expect(await exposedAfter({ marks: [mask(0.4), mask(0.7)] })).toBe(1);
    expect(await exposedAfter({ marks: [], excluded: true })).toBe(1);
  });

  test('a link that shows a photo just deleted is offered for revoking', async () => {
    const { s, jobId, photo, addPhoto, share } = await setUp();
    await share();
    const later = await addPhoto();
    await deletePhotos(s, [photo.id, later.id]);
    expect(await findExposingLinks(s, jobId, [later.id])).toEqual([]);
    expect(await findExposingLinks(s, jobId, [photo.id])).toHaveLength(1);
  });

  test('a revoke waits through no signal and a failing server until it is confirmed', async () => {
    const { s, server, faults, jobId, share } = await setUp();
    const { link } = await share();
    s.phone.setOnline(false);
    expect(await revokeLinks(s, [link])).toBe(false);
    expect(await listLinks(s, jobId)).toMatchObject([{ revokePending: true }]);

    s.phone.setOnline(true);
    faults.beforeCall = () => Promise.reject(new ServerError(503, 'unavailable'));
    expect(await sendPendingRevokes(s)).toBe(1);
    faults.beforeCall = () => undefined;
    expect(await sendPendingRevokes(s)).toBe(0);
    expect([server.open(link.token), await listLinks(s, jobId)]).toEqual([null, []]);
  });

  test('a job deleted offline has its links revoked after a restart', async () => {
    const { s, server, jobId, share } = await setUp();
    await share();
    await share();
    s.phone.setOnline(false);
    await deleteJob(s, jobId);
    expect(server.held.size).toBe(2);
    await sendPendingRevokes(testServices({ folder: s.folder, shares: server }));
    expect(server.held.size).toBe(0);
  });
});
