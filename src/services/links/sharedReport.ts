import type { SharedReport } from '@tsuzuri/contract';
import { checkRows, resultLabel } from '@/report/checkRows';
import type { DocumentContext, JobContent, ShownPhoto, ShownSection } from '@/report/jobContent';
import { layouts } from '@/report/layouts';
import { signatureNotes } from '@/report/signatureNotes';
import { formatDateTime, formatLongDate } from '@/utils/dates';
import type { JobPlan } from '../documents/planJobDocument';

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

function sharedChecks({ t }: DocumentContext, content: JobContent) {
  return checkRows(content)
    .map(({ area, label, result, reading, note }) => ({
      area,
      label,
      result: resultLabel(t, result),
      reading,
      note,
    }))
    .filter(({ result, reading, note }) => result || reading || note);
}

/** The recipient's page as data. Each field is picked by name, so nothing else of a job can reach the server. */
export function sharedReport({ source, fileName }: JobPlan): SharedReport {
  const { context, content, options } = source;
  const { locale, issuer } = context;
  const { job, title } = content;
  const signature = content.signature?.imageLost ? null : content.signature;
  const { instead, changed, textUpdated } = signatureNotes(context, content);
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
    checks: layouts[options.layout].showsChecks ? sharedChecks(context, content) : [],
    signature: signature && {
      file: SIGNATURE_FILE,
      signerName: signature.signerName,
      signedAt: formatDateTime(signature.signedAt, locale),
    },
    signatureNote: [instead, changed, textUpdated].filter(Boolean).join('\n'),
    pdfFileName: fileName,
  };
}
