import sharp from 'sharp';
import { insertLink } from '@/db/links';
import { saveCheck } from '@/services/checks/saveCheck';
import { saveClient } from '@/services/clients';
import { saveCompany, saveLogo, saveTradeName } from '@/services/company';
import { saveIssue } from '@/services/issues/saveIssue';
import { createJob } from '@/services/jobs/createJob';
import { importPhoto } from '@/services/photos/importPhoto';
import { savePhrase } from '@/services/phrases';
import { savePreferences } from '@/services/preferences';
import type { Services } from '@/services/services';
import { saveSignature } from '@/services/signature/saveSignature';
import { saveAsTemplate } from '@/services/templates/ownTemplates';
import type { Job } from '@/types/job';
import type { Photo } from '@/types/photo';
import type { NodeServices } from '../../../dev/node/services';
import { drawPhoto } from '../../support/photos';
import { testServices } from '../../support/services';

export const DAY = 24 * 60 * 60 * 1000;

/** One clock for every phone of a test file. Each reading is later than the last. */
export const clock = { time: Date.parse('2027-01-07T09:00:00+09:00'), now: () => (clock.time += 1) };

export const newPhone = (overrides: Parameters<typeof testServices>[0] = {}) =>
  testServices({ now: clock.now, ...overrides });

let seed = 0;
export const smallPhoto = () => drawPhoto({ width: 96, height: 72, seed: (seed += 1) });

export async function addPhoto(services: NodeServices, job: Job, details: Partial<Photo> = {}) {
  const uri = await services.writeTemporary(await smallPhoto(), 'jpg');
  return importPhoto(services, { jobId: job.id, section: job.sections[0]!.key, uri, ...details });
}

export async function sign(services: Services, jobId: string, signerName = '山田 花子') {
  const png = await sharp(await smallPhoto())
    .png()
    .toBuffer();
  return saveSignature(services, { jobId, signerName, png });
}

/** Only the row: no server has heard of it. */
export async function addLinkRow({ database, newId, now }: Services, jobId: string) {
  const token = newId();
  const link = {
    id: newId(),
    jobId,
    url: `https://tsuzuri.invalid/s/${token}`,
    token,
    revokeKey: newId(),
    digest: 'digest',
    photoMasks: {},
    createdAt: now(),
    expiresAt: now() + 30 * DAY,
    revoked: false,
    updatedAt: now(),
  };
  await database.write((db) => insertLink(db, link));
  return link;
}

/** A signed job with a before and an after, and an issue and a check that point to them. */
export async function addSampleJob(services: NodeServices, fields: Partial<Job> = {}) {
  const job = await createJob(services, {
    templateId: 'before-after',
    propertyName: '髙﨑様邸',
    draftText: '浴室の水栓を交換しました。',
    ...fields,
  });
  const jobId = job.id;
  const before = await addPhoto(services, job, { section: 'before', area: '浴室', caption: '水漏れ' });
  const after = await addPhoto(services, job, { section: 'after', beforePhotoId: before.id });
  const issue = await saveIssue(services, { jobId, description: '目地のひび', photoId: before.id });
  const check = await saveCheck(services, { jobId, label: '通水', result: 'good', photoId: after.id });
  const signature = await sign(services, jobId);
  return { job, before, after, issue, check, signature };
}

export const addClient = (services: Services) =>
  saveClient(services, {
    name: 'さくら管理',
    addressee: 'さくら管理 御中',
    defaultLayout: 'ledger',
    defaultTemplateId: 'repair',
    coverEnabled: true,
  });

/** Something in each table that belongs to no job. The template is made from the given job. */
export async function addSampleSettings(services: NodeServices, jobId: string) {
  await saveTradeName(services, '山田工務');
  await saveCompany(services, { companyInfo: '東京都', coverEnabled: true, issueSummaryEnabled: true });
  await saveLogo(services, await services.writeTemporary(await smallPhoto(), 'jpg'));
  await savePreferences(services, { language: 'ja', calendar: 'japanese' });
  await savePhrase(services, 'caption', '清掃済み');
  await saveAsTemplate(services, jobId, '定期巡回');
  await addClient(services);
}
