import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CHECK_RESULTS, ISSUE_STATUSES, PRIORITIES } from '@/types/findings';
import { JOB_STATUSES, PHRASE_KINDS, type Layout, type OwnTemplate, type Section } from '@/types/job';
import type { ShareLink } from '@/types/link';
import type { Mark, Rotation } from '@/types/photo';
import { CALENDARS, LANGUAGES, PDF_SIZES } from '@/types/preferences';

const words = () => text().notNull().default('');
const flag = () => integer({ mode: 'boolean' }).notNull().default(false);
const json = <Value>() => text({ mode: 'json' }).$type<Value>().notNull();
const layout = () => text().$type<Layout>().notNull().default('report');
const updatedAt = () => integer().notNull();
const ownerJob = () =>
  text()
    .notNull()
    .references(() => jobs.id, { onDelete: 'cascade' });
const linkedPhoto = () => text().references(() => photos.id, { onDelete: 'set null' });

export const jobs = sqliteTable(
  'jobs',
  {
    id: text().primaryKey(),
    title: text(),
    templateId: text().notNull(),
    templateName: text(),
    sections: json<Section[]>(),
    clientId: text(),
    propertyName: words(),
    address: words(),
    addressee: words(),
    lat: real(),
    lng: real(),
    createdAt: integer().notNull(),
    status: text({ enum: JOB_STATUSES }).notNull().default('draft'),
    sentAt: integer(),
    draftText: words(),
    finalText: text(),
    layout: layout(),
    coverEnabled: integer({ mode: 'boolean' }),
    customerAbsent: flag(),
    previousJobId: text(),
    /** Title and property, folded for search. */
    searchText: words(),
    updatedAt: updatedAt(),
  },
  (table) => [
    index('jobsByDate').on(table.createdAt, table.id, table.status, table.searchText),
    index('jobsByPreviousVisit').on(table.previousJobId),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    jobId: ownerJob(),
    section: text().notNull(),
    filePath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    byteSize: integer().notNull(),
    rotation: integer().$type<Rotation>().notNull().default(0),
    caption: words(),
    area: words(),
    takenAt: integer(),
    lat: real(),
    lng: real(),
    order: integer().notNull(),
    beforePhotoId: text(),
    marks: json<Mark[]>(),
    excluded: flag(),
    updatedAt: updatedAt(),
  },
  (table) => [index('photosByJob').on(table.jobId, table.order)],
);

export const issues = sqliteTable(
  'issues',
  {
    id: text().primaryKey(),
    jobId: ownerJob(),
    description: text().notNull(),
    priority: text({ enum: PRIORITIES }).notNull(),
    status: text({ enum: ISSUE_STATUSES }).notNull().default('open'),
    photoId: linkedPhoto(),
    createdAt: integer().notNull(),
    resolvedAt: integer(),
    updatedAt: updatedAt(),
  },
  (table) => [
    index('issuesByJob').on(table.jobId, table.status),
    index('issuesByStatus').on(table.status, table.createdAt),
    index('issuesByPhoto').on(table.photoId),
  ],
);

export const checks = sqliteTable(
  'checks',
  {
    id: text().primaryKey(),
    jobId: ownerJob(),
    area: words(),
    label: text().notNull(),
    result: text({ enum: CHECK_RESULTS }).notNull().default('unchecked'),
    reading: words(),
    note: words(),
    photoId: linkedPhoto(),
    order: integer().notNull(),
    updatedAt: updatedAt(),
  },
  (table) => [index('checksByJob').on(table.jobId, table.order), index('checksByPhoto').on(table.photoId)],
);

export const signatures = sqliteTable('signatures', {
  jobId: ownerJob().primaryKey(),
  signerName: text().notNull(),
  imagePath: text().notNull(),
  signedAt: integer().notNull(),
  digest: text().notNull(),
  textDigest: text().notNull(),
  textUpdatedAt: integer(),
  updatedAt: updatedAt(),
});

export const clients = sqliteTable('clients', {
  id: text().primaryKey(),
  name: text().notNull(),
  addressee: words(),
  defaultLayout: layout(),
  defaultTemplateId: text().notNull(),
  coverEnabled: flag(),
  updatedAt: updatedAt(),
});

export const templates = sqliteTable('templates', {
  id: text().primaryKey(),
  name: text().notNull(),
  sections: json<Section[]>(),
  checks: json<OwnTemplate['checks']>(),
  updatedAt: updatedAt(),
});

export const phrases = sqliteTable('phrases', {
  id: text().primaryKey(),
  kind: text({ enum: PHRASE_KINDS }).notNull(),
  text: text().notNull(),
  saved: flag(),
  updatedAt: updatedAt(),
});

export const shareLinks = sqliteTable(
  'shareLinks',
  {
    id: text().primaryKey(),
    jobId: text().notNull(),
    url: text().notNull(),
    token: text().notNull(),
    revokeKey: text().notNull(),
    digest: text().notNull(),
    photoMasks: json<ShareLink['photoMasks']>(),
    createdAt: integer().notNull(),
    expiresAt: integer().notNull(),
    revoked: flag(),
    updatedAt: updatedAt(),
  },
  (table) => [index('shareLinksByJob').on(table.jobId)],
);

// The next three tables hold one row each.

export const company = sqliteTable('company', {
  id: integer().primaryKey(),
  tradeName: words(),
  businessName: words(),
  sealPath: text(),
  companyInfo: words(),
  logoPath: text(),
  coverEnabled: flag(),
  issueSummaryEnabled: flag(),
  updatedAt: updatedAt(),
});

export const preferences = sqliteTable('preferences', {
  id: integer().primaryKey(),
  language: text({ enum: LANGUAGES }),
  calendar: text({ enum: CALENDARS }).notNull().default('western'),
  pdfSize: text({ enum: PDF_SIZES }).notNull().default('standard'),
  firstRunDone: flag(),
  lastTemplateId: text(),
  lastBackupAt: integer(),
  updatedAt: updatedAt(),
});

export const entitlement = sqliteTable('entitlement', {
  id: integer().primaryKey(),
  proUnlocked: flag(),
  aiCredits: integer().notNull().default(0),
  installId: text(),
  updatedAt: updatedAt(),
});

/** What the user deleted, so that a restore can tell it from what is merely missing. */
export const deletions = sqliteTable(
  'deletions',
  {
    tableName: text({
      enum: ['jobs', 'photos', 'issues', 'checks', 'signatures', 'clients', 'templates', 'phrases'],
    }).notNull(),
    rowId: text().notNull(),
    /** The row's file, until it has been removed too. */
    filePath: text(),
    deletedAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tableName, table.rowId] }),
    index('deletionsByFile').on(table.filePath),
  ],
);

/** Work for the server, kept until it is answered. Unfinished purchases wait in the store's own queue. */
export const pendingWork = sqliteTable(
  'pendingWork',
  {
    kind: text({ enum: ['revoke', 'polish'] }).notNull(),
    key: text().notNull(),
    payload: json<unknown>(),
    updatedAt: updatedAt(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.key] })],
);
