import { formatDate, formatDateTime } from '@/utils/dates';
import type { DocumentContext, JobContent } from './jobContent';

interface SignatureNotes {
  /** Stands where the signature would. */
  instead?: string;
  changed?: string;
  textUpdated?: string;
}

/** What the PDF and a link's page both say about the signature. */
export function signatureNotes(
  { t, locale }: DocumentContext,
  { job, signature }: JobContent,
): SignatureNotes {
  if (!signature) return job.customerAbsent ? { instead: t('documents.confirmation.absent') } : {};
  const { signerName: name, signedAt, imageLost, changed, textUpdatedAt } = signature;
  const time = formatDateTime(signedAt, locale);
  const instead = imageLost ? t('documents.confirmation.imageLost', { name, time }) : undefined;
  if (changed) return { instead, changed: t('documents.confirmation.changed') };
  if (textUpdatedAt === null) return { instead };
  const date = formatDate(textUpdatedAt, locale);
  return { instead, textUpdated: t('documents.confirmation.textUpdated', { date }) };
}
