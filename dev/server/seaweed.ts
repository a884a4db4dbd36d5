import { S3 } from '@aws-sdk/client-s3';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { freePort, startProcess } from './serverProcess';

const Bucket = 'shares';
const INNER_PORTS = ['master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);

/** A new SeaweedFS refuses writes for its first 15 seconds, so this retries one until it is taken. */
async function prepareBucket(client: S3) {
  await client.createBucket({ Bucket });
  await client.putObject({ Bucket, Key: 'ready', Body: 'ready' });
  await client.deleteObject({ Bucket, Key: 'ready' });
}

/** A SeaweedFS on loopback with one empty bucket. `weed` comes from the `WEED` setting, or from PATH. */
export async function startSeaweed(folder: string) {
  const credentials = { accessKeyId: 'tsuzuri', secretAccessKey: randomUUID() };
  const keys = [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }];
  const config = join(folder, 's3.json');
  await writeFile(
    config,
    JSON.stringify({ identities: [{ name: 'check', credentials: keys, actions: ['Admin'] }] }),
  );

  const options: Record<string, string | number | boolean> = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'volume.preStopSeconds': 0,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': config,
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const name of [...INNER_PORTS, 's3.port', 's3.port.grpc']) options[name] = await freePort();
  const endpoint = `http://127.0.0.1:${options['s3.port']}`;
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const weed = await startProcess(process.env.WEED ?? 'weed', ['server', ...flags], {}, endpoint);

  const client = new S3({ maxAttempts: 5, endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await prepareBucket(client).catch(async (error: unknown) => {
    await weed.stop();
    throw error;
  });
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    countObjects: async () => (await client.listObjectsV2({ Bucket })).Contents?.length ?? 0,
    ...weed,
  };
}
