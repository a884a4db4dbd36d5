import { createHash, randomBytes } from 'node:crypto';

/** 192 random bits. Hex, because chat apps drop a trailing `-` or `_` when they turn text into a link. */
export const newSecret = () => randomBytes(24).toString('hex');

export const looksLikeSecret = (text: string) => /^[0-9a-f]{48}$/.test(text);

/** Only this is stored, so a copy of the database opens no link and speaks for no install. */
export const hashSecret = (secret: string) => createHash('sha256').update(secret).digest('base64url');
