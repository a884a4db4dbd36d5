import { z } from 'zod';

export const SHARE_PDF_NAME = 'report.pdf';

export const imageNameSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}\.(jpg|png)$/);

const sharedPhotoSchema = z.object({
  file: imageNameSchema,
  number: z.int().positive(),
  /** Its section, where the heading above it doesn't say. May be empty. */
  label: z.string(),
  caption: z.string(),
  takenAt: z.string(),
});

const sharedAreaSchema = z.object({
  name: z.string(),
  /** Photos that stand side by side. In a pair, the before comes first. */
  rows: z.array(z.array(sharedPhotoSchema).min(1).max(2)),
});

const sharedCheckSchema = z.object({
  area: z.string(),
  label: z.string(),
  result: z.string(),
  reading: z.string(),
  note: z.string(),
});

/** What the recipient's page shows. The app writes out every date, in the phone's zone. Empty text is left out. */
export const sharedReportSchema = z.object({
  language: z.enum(['ja', 'en']),
  /** The phone's zone, for the one date that the server decides: the link's last day. */
  utcOffsetMinutes: z.int().min(-720).max(840),
  title: z.string().min(1),
  issuer: z.string(),
  seal: imageNameSchema.nullable(),
  addressee: z.string(),
  propertyName: z.string(),
  address: z.string(),
  date: z.string(),
  text: z.string(),
  sections: z.array(z.object({ heading: z.string(), areas: z.array(sharedAreaSchema) })),
  checks: z.array(sharedCheckSchema),
  signature: z.object({ file: imageNameSchema, signerName: z.string(), signedAt: z.string() }).nullable(),
  /** Such as "changed after signing", or "customer absent" where there is no signature. */
  signatureNote: z.string(),
  /** The name under which the recipient's browser saves the PDF. */
  pdfFileName: z.string().max(255).endsWith('.pdf'),
});

export type SharedReport = z.infer<typeof sharedReportSchema>;
export type SharedPhoto = z.infer<typeof sharedPhotoSchema>;

/** The name of every file that the page shows or links to. */
export const filesOfReport = ({ seal, signature, sections }: SharedReport): string[] => [
  SHARE_PDF_NAME,
  ...(seal ? [seal] : []),
  ...(signature ? [signature.file] : []),
  ...sections.flatMap(({ areas }) => areas.flatMap(({ rows }) => rows.flat().map(({ file }) => file))),
];
