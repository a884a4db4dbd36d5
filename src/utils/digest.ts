import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** SHA-256 of a small value's JSON. Files go through `Services.sha256`. */
export const digestOf = (value: unknown) => bytesToHex(sha256(utf8ToBytes(JSON.stringify(value))));
