import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { reasonOf } from './rootCause';
import type { Settings } from './settings';

/** A folder, or the operator's S3-compatible store if the settings name one. */
async function diskOf(settings: Settings): Promise<Disk> {
  const {
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (!bucket || !accessKeyId || !secretAccessKey) {
    return new Disk(new FSDriver({ location: resolve(settings.STORAGE_FOLDER), visibility: 'private' }));
  }
  // The S3 client is slow to load, so a server on a folder does without it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      bucket,
      credentials: { accessKeyId, secretAccessKey },
      visibility: 'private',
      requestHandler: { connectionTimeout: 5000, socketTimeout: 60_000 },
      // Many compatible stores lack bucket subdomains, ACLs and trailing checksums.
      forcePathStyle: true,
      supportsACL: false,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    }),
  );
}

/** Tries a write and a delete, so that a wrong setting stops the start and not a customer's first link. */
export async function openFileStore(settings: Settings): Promise<Disk> {
  const disk = await diskOf(settings);
  const key = `start-check-${randomUUID()}`;
  try {
    await disk.put(key, key);
    await disk.delete(key);
  } catch (error) {
    const store = settings.S3_BUCKET ? 'The store in the S3_ settings' : 'The folder in STORAGE_FOLDER';
    throw new Error(`${store} can't be used: ${reasonOf(error)}`);
  }
  return disk;
}
