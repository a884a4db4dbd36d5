// Shows that instances keep nothing of their own: two production builds on one database and one S3 store.
import assert from 'node:assert/strict';
import { exitWith } from '../../server/rootCause';
import { testStorage } from '../../server/test/server';
import { newCaller } from './caller';
import { outlinePdf, sampleShare } from './sampleShare';
import { startSeaweed } from './seaweed';
import { buildServer, startBuiltServer } from './serverProcess';

async function check(firstUrl: string, secondUrl: string, countObjects: () => Promise<number>) {
  const sample = await sampleShare({ contents: { 'report.pdf': outlinePdf(12e6) } });
  const share = await (await newCaller(firstUrl)).publish(sample);
  assert.ok((await countObjects()) > sample.files.length, 'The files and thumbnails are in the bucket');

  const read = (part: string, server = secondUrl) => fetch(`${server}/s/${share.token}${part}`);
  assert.ok((await (await read('')).text()).includes(sample.report.text), 'The page shows the text');
  assert.equal((await read('/thumbnails/photo-1.jpg')).headers.get('content-type'), 'image/jpeg');
  for (const [name, bytes] of Object.entries(sample.contents)) {
    const reply = await read(name.endsWith('.pdf') ? `/${name}` : `/files/${name}`);
    assert.ok(bytes.equals(Buffer.from(await reply.arrayBuffer())), `${name} comes back as it was sent`);
  }

  const revoke = await (await newCaller(secondUrl)).remove(share.id, { 'revoke-key': share.revokeKey });
  assert.equal(revoke.status, 204);
  for (const part of ['', '/report.pdf', '/files/photo-1.jpg'])
    assert.equal((await read(part, firstUrl)).status, 410);
  assert.equal(await countObjects(), 0, 'The bucket is empty again');
}

async function main() {
  const cleanUps: (() => Promise<unknown>)[] = [];
  const logs: (() => string)[] = [];
  try {
    buildServer();
    const storage = await testStorage();
    cleanUps.push(storage.remove);
    const store = await startSeaweed(storage.env.STORAGE_FOLDER);
    cleanUps.push(store.stop);
    logs.push(store.output);
    const startInstance = async () => {
      const { url, stop, output } = await startBuiltServer({
        DATABASE_URL: storage.env.DATABASE_URL,
        ...store.env,
      });
      cleanUps.push(stop);
      logs.push(output);
      return url;
    };
    await check(await startInstance(), await startInstance(), store.countObjects);
    console.log('Uploaded through one instance; read and revoked through the other.');
  } catch (error) {
    for (const log of logs) console.error(log());
    throw error;
  } finally {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  }
}

main().catch(exitWith);
