import { selectClient } from '@/db/clients';
import type { Client } from '@/types/business';
import type { Job } from '@/types/job';
import { validate } from '@/utils/validation';
import { hasPro } from '../pro';
import type { Services } from '../services';
import { jobRules } from './jobRules';

export type JobChanges = Partial<Omit<Job, 'id' | 'updatedAt'>>;

const anyDetails = jobRules.partial();

/** A field given as `undefined` counts as left out. */
const givenFields = <Fields extends object>(fields: Fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

/** The given fields, with those that the user types checked and trimmed. */
export function checkedFields<Fields extends JobChanges>(fields: Fields): Fields {
  const given = givenFields(fields);
  return { ...given, ...givenFields(validate(anyDetails, given)) };
}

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
  const client = await services.database.read((db) => selectClient(db, clientId));
  return client && (await hasPro(services)) ? clientDefaults(client, templates) : {};
}
