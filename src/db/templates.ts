import type { Db } from './database';
import { templates } from './schema';

export const selectOwnTemplates = (db: Db) => db.select().from(templates).orderBy(templates.name);
