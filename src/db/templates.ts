import { eq } from 'drizzle-orm';
import type { OwnTemplate } from '@/types/job';
import type { Db } from './database';
import { templates } from './schema';

export const selectOwnTemplates = (db: Db) => db.select().from(templates).orderBy(templates.name);

export const upsertOwnTemplate = (db: Db, template: OwnTemplate) =>
  db.insert(templates).values(template).onConflictDoUpdate({ target: templates.id, set: template });

export const deleteTemplateRow = (db: Db, id: string) => db.delete(templates).where(eq(templates.id, id));
