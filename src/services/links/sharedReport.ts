import type { SharedReport } from '@tsuzuri/contract';
import { RESULT_MARKS } from '@/constants/findings';
import { translator } from '@/locales';
import { checkRows } from '@/report/checkRows';
import { jobFileName, type JobContent, type ShownPhoto, type ShownSection } from '@/report/jobContent';
import { layouts } from '@/report/layouts';
import type { DocumentOptions } from '@/types/document';
import type { Locale } from '@/types/preferences';
import { formatDate, formatDateTime, formatLongDate } from '@/utils/dates';

export const SEAL_FILE = 'seal.png';
export const SIGNATURE_FILE = 'signature.png';
export const photoFile = ({ number }: ShownPhoto) => `photo-${number}.jpg`;

function sharedSection({ label, paired, areas }: ShownSection) {
  const sharedPhoto = (shown: ShownPhoto) => ({
    file: photoFile(shown),
    number: shown.number,
    label: paired ? shown.section : '',
    caption: shown.photo.caption.trim(),
    takenAt: shown.takenAt,
  });
  return {
    heading: label,
    areas: areas.map(({ area, rows }) => ({ name: area, rows: rows.map((row) => row.map(sharedPhoto)) })),
  };
}

function sharedChecks(content: JobContent, { language }: Locale) {
  const t = translator(language);
  return checkRows(content)
    .map(({ area, label, result, reading, note }) => ({
      area,
      label,
      result: RESULT_MARKS[result] && `${RESULT_MARKS[result]} ${t(`checks.results.${result}`)}`,
      reading,
      note,
    }))
    .filter(({ result, reading, note }) => result || reading || note);
}

function signatureNote({ job, signature }: JobContent, locale: Locale): string {
  const t = translator(locale.language);
  if (!signature) return job.customerAbsent ? t('documents.confirmation.absent') : '';
  if (signature.changed) return t('documents.confirmation.changed');
  if (signature.textUpdatedAt === null) return '';
  return t('documents.confirmation.textUpdated', { date: formatDate(signature.textUpdatedAt, locale) });
}

/** The recipient's page as data. Each field is picked by name, so nothing else of a job can reach the server. */
export function sharedReport(
  content: JobContent,
  { issuer, layout }: DocumentOptions,
  locale: Locale,
): SharedReport {
  const { job, title, signature } = content;
  return {
    language: locale.language,
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
    title,
    issuer: issuer.name,
    seal: issuer.sealPath && SEAL_FILE,
    addressee: job.addressee.trim(),
    propertyName: job.propertyName.trim(),
    address: job.address.trim(),
    date: formatLongDate(job.createdAt, locale),
    text: content.text.trimEnd(),
    sections: content.sections.map(sharedSection),
    checks: layouts[layout].showsChecks ? sharedChecks(content, locale) : [],
    signature: signature && {
      file: SIGNATURE_FILE,
      signerName: signature.signerName,
      signedAt: formatDateTime(signature.signedAt, locale),
    },
    signatureNote: signatureNote(content, locale),
    pdfFileName: jobFileName(job, title, '.pdf'),
  };
}
