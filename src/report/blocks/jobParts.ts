import type { Message } from '@/locales/define';
import { formatLongDate } from '@/utils/dates';
import type { DocumentContext, JobContent } from '../jobContent';
import { endingWith, type Block } from '../page/block';
import { confirmation } from './confirmation';
import { headed } from './headings';
import { slimHeader } from './letterhead';
import { prose } from './prose';
import type { Field } from './table';

export const siteFields = ({ t, locale }: DocumentContext, { job }: JobContent): Field[] => [
  [t('documents.fields.property'), job.propertyName],
  [t('documents.fields.address'), job.address],
  [t('documents.fields.workDate'), formatLongDate(job.createdAt, locale)],
];

export const formFields = (context: DocumentContext, content: JobContent): Field[] => [
  [context.t('documents.fields.addressee'), content.job.addressee],
  [context.t('documents.fields.title'), content.heading],
  ...siteFields(context, content),
];

export const formHeader = (context: DocumentContext, content: JobContent, heading: Message) =>
  slimHeader(context, heading[context.locale.language], formFields(context, content));

export const textAndSignature = (context: DocumentContext, content: JobContent): Block[] =>
  endingWith(
    headed(context.t('documents.headings.remarks'), prose(content.text)),
    confirmation(context, content),
  );
