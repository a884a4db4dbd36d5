import { z } from 'zod';
import { CLIENT_NAME_LIMIT } from '@/constants/business';
import { selectClients } from '@/db/clients';
import { deleteRows } from '@/db/deletions';
import { putRows } from '@/db/rows';
import { LAYOUTS } from '@/report/layouts';
import type { Client } from '@/types/business';
import { ADDRESSEE_LIMIT } from '@/utils/addressee';
import { optionalText, requiredText, validate } from '@/utils/validation';
import type { Services } from './services';

export const clientRules = z.object({
  name: requiredText(CLIENT_NAME_LIMIT, 'clients.nameEmpty'),
  addressee: optionalText(ADDRESSEE_LIMIT),
  defaultLayout: z.enum(LAYOUTS),
  defaultTemplateId: z.string(),
  coverEnabled: z.boolean(),
});
export type ClientInput = z.input<typeof clientRules>;

export const listClients = ({ database }: Services): Promise<Client[]> => database.read(selectClients);

export async function saveClient({ database, newId, now }: Services, input: ClientInput, id = newId()) {
  const client: Client = { ...validate(clientRules, input), id, updatedAt: now() };
  await database.write((db) => putRows(db, 'clients', [client]));
  return client;
}

/** Its jobs keep the addressee, layout and cover that were applied to them. */
export const deleteClient = ({ database, now }: Services, id: string) =>
  database.write((db) => deleteRows(db, 'clients', [{ id }], now()));
