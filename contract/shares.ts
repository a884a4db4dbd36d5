import { z } from 'zod';
import { filesOfReport, imageNameSchema, SHARE_PDF_NAME, sharedReportSchema } from './sharedReport';

export const SHARE_LIFETIME_DAYS = 30;
export const SHARE_LIFETIME_MS = SHARE_LIFETIME_DAYS * 24 * 60 * 60 * 1000;
export const REVOKE_KEY_HEADER = 'revoke-key';

/** A job of 400 photos takes about 200 MB in 403 files. */
export const SHARE_LIMITS = {
  files: 1000,
  imageBytes: 10e6,
  imagePixels: 4096 * 4096,
  pdfBytes: 200e6,
  reportBytes: 2e6,
} as const;

export const shareFileNameSchema = z.union([imageNameSchema, z.literal(SHARE_PDF_NAME)]);

const listedFileSchema = z.object({
  name: shareFileNameSchema,
  size: z.int().positive(),
  digest: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .describe('SHA-256, in lower-case hex'),
});

export const newShareSchema = z
  .object({ report: sharedReportSchema, files: z.array(listedFileSchema) })
  .refine(
    ({ report, files }) => {
      const unlisted = new Set(filesOfReport(report));
      return files.every(({ name }) => unlisted.delete(name)) && unlisted.size === 0;
    },
    {
      path: ['files'],
      message: `List ${SHARE_PDF_NAME} and each image of the report once, and nothing else`,
    },
  );

export const createdShareSchema = z.object({
  id: z.uuid(),
  token: z.string(),
  url: z.string(),
  expiresAt: z.iso.datetime(),
  revokeKey: z.string(),
});

export type ListedFile = z.infer<typeof listedFileSchema>;
export type NewShare = z.infer<typeof newShareSchema>;
export type CreatedShare = z.infer<typeof createdShareSchema>;

export function mediaTypeOf(fileName: string) {
  if (fileName === SHARE_PDF_NAME) return 'application/pdf';
  return fileName.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

const FIRST_BYTES = {
  'image/jpeg': '\xff\xd8\xff',
  'image/png': '\x89PNG\r\n\x1a\n',
  'application/pdf': '%PDF-',
};

export const startsLikeItsType = (bytes: Uint8Array, type: keyof typeof FIRST_BYTES) =>
  String.fromCharCode(...bytes.subarray(0, FIRST_BYTES[type].length)) === FIRST_BYTES[type];

/** The first limit that a list of files is past, as the error to answer with. */
export function findExceededLimit(files: ListedFile[]): { code: string; message: string } | null {
  if (files.length > SHARE_LIMITS.files) {
    return { code: 'too_many_files', message: `A share holds at most ${SHARE_LIMITS.files} files.` };
  }
  for (const { name, size } of files) {
    const limit = name === SHARE_PDF_NAME ? SHARE_LIMITS.pdfBytes : SHARE_LIMITS.imageBytes;
    if (size > limit) return { code: 'file_too_large', message: `${name} is over ${limit} bytes.` };
  }
  return null;
}
