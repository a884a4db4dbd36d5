import type { Geocoder, ShareService } from '@/services/ports/links';
import { ServerError } from '@/services/ports/server';
import { throwIfCancelled } from '@/utils/tasks';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import {
  findExceededLimit,
  mediaTypeOf,
  newShareSchema,
  SHARE_LIFETIME_MS,
  startsLikeItsType,
  type CreatedShare,
  type NewShare,
} from '@tsuzuri/contract';
import { readFile, type FileSource } from './readFile';
import { SAMPLE_ADDRESSES } from './sampleAddresses';

interface Faults {
  /** Runs before each call. Wait in it to delay the call, or throw to fail it. */
  beforeCall?(call: keyof ShareService | keyof Geocoder, fileName?: string): Promise<void> | void;
}

type HeldShare = NewShare & CreatedShare & { received: Map<string, Uint8Array> };

const NEARBY_DEGREES = 0.03;
const newSecret = () => bytesToHex(randomBytes(24));

/** The share service as a map in memory, with the real one's replies and refusals. */
export function createMemoryShares(options: Faults & { files: FileSource; now?: () => number }) {
  const { files, now = Date.now, beforeCall } = options;
  const held = new Map<string, HeldShare>();
  const isLive = (share: HeldShare) => now() < Date.parse(share.expiresAt);

  const service: ShareService = {
    async create(newShare) {
      await beforeCall?.('create');
      const { data } = newShareSchema.safeParse(newShare);
      if (!data) throw new ServerError(400, 'invalid_request');
      const exceeded = findExceededLimit(data.files);
      if (exceeded) throw new ServerError(413, exceeded.code);
      const token = newSecret();
      const created = {
        id: crypto.randomUUID(),
        token,
        url: `https://tsuzuri.invalid/s/${token}`,
        expiresAt: new Date(now() + SHARE_LIFETIME_MS).toISOString(),
        revokeKey: newSecret(),
      };
      held.set(created.id, { ...data, ...created, received: new Map() });
      return created;
    },

    async upload(shareId, { name, uri }, { signal, onProgress } = {}) {
      await beforeCall?.('upload', name);
      throwIfCancelled(signal);
      const share = held.get(shareId);
      if (!share || !isLive(share)) throw new ServerError(410, 'share_gone');
      const listed = share.files.find((file) => file.name === name);
      if (!listed) throw new ServerError(404, 'file_not_listed');
      const bytes = await readFile(files, uri);
      if (bytes.length > listed.size) throw new ServerError(413, 'file_too_large');
      if (bytes.length < listed.size || bytesToHex(sha256(bytes)) !== listed.digest) {
        throw new ServerError(422, 'file_mismatch');
      }
      if (!startsLikeItsType(bytes, mediaTypeOf(name))) throw new ServerError(415, 'unsupported_type');
      share.received.set(name, bytes);
      onProgress?.(bytes.length);
    },

    async remove({ id }) {
      await beforeCall?.('remove');
      held.delete(id);
    },
  };

  return {
    ...service,
    /** Every share that has not been removed, whole or not, by id. */
    held,
    /** What a recipient would get, or null where the server answers 410. */
    open: (token: string) =>
      [...held.values()].find(
        (share) => share.token === token && isLive(share) && share.received.size === share.files.length,
      ) ?? null,
  };
}

export const createMemoryGeocoder = ({ beforeCall }: Faults = {}): Geocoder => ({
  async address({ lat, lng }) {
    await beforeCall?.('address');
    const near = SAMPLE_ADDRESSES.find(
      (point) => Math.hypot(point.lat - lat, point.lng - lng) < NEARBY_DEGREES,
    );
    if (!near) throw new ServerError(404, 'no_address_nearby');
    return near.address;
  },
});
