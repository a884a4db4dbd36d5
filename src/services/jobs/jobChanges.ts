import { selectJobClient } from '@/db/jobs';
import type { Client } from '@/types/business';
import type { Job } from '@/types/job';
import { hasPro } from '../pro';
import type { Services } from '../services';

export type JobChanges = Partial<Omit<Job, 'id' | 'updatedAt'>>;

/** A field given as `undefined` counts as left out. */
export const givenFields = <Fields extends object>(fields: Fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

const oneLine = (text: string) => text.replace(/\s*[\r\n\t]\s*/g, ' ').trim();

/** Drops stray spaces and pasted line breaks. An emptied title follows the template again. */
export const tidyJob = (job: Job): Job => ({
  ...job,
  title: oneLine(job.title ?? '') || null,
  propertyName: oneLine(job.propertyName),
  address: oneLine(job.address),
  addressee: job.addressee.trim(),
});

/** What choosing a client sets on a job. A blank addressee or a template since deleted sets nothing. */
export const clientDefaults = (client: Client, templates: { id: string }[]): JobChanges =>
  givenFields({
    addressee: client.addressee || undefined,
    templateId: templates.find(({ id }) => id === client.defaultTemplateId)?.id,
    layout: client.defaultLayout,
    coverEnabled: client.coverEnabled,
  });

export async function loadClientDefaults(
  services: Services,
  clientId: string | null | undefined,
  templates: { id: string }[],
): Promise<JobChanges> {
  if (!clientId) return { coverEnabled: null };
  const client = await services.database.read((db) => selectJobClient(db, clientId));
  return client && (await hasPro(services)) ? clientDefaults(client, templates) : {};
}
