import { HttpError } from '../http/errors';

export const shareGone = () => new HttpError(410, 'share_gone', 'This report is no longer available.');

export const notYourShare = () => new HttpError(403, 'not_your_share', 'Another install made this share.');

export const notAsListed = (name: string) =>
  new HttpError(422, 'file_mismatch', `${name} does not have the listed size and digest.`);

export const longerThanListed = (name: string) =>
  new HttpError(413, 'file_too_large', `${name} is larger than its listed size.`);
