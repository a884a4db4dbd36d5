import { authorizationOf, createdShareSchema, installSchema } from '@tsuzuri/contract';
import type { SampleShare } from './sampleShare';

export async function succeeded(request: Promise<Response>) {
  const reply = await request;
  if (!reply.ok) throw new Error(`${reply.status} ${await reply.text()}`);
  return reply;
}

/** A new install that calls a server over plain HTTP, so that a check sees each reply as it was sent. */
export async function newCaller(serverUrl: string) {
  const registered = await succeeded(fetch(`${serverUrl}/v1/install`, { method: 'POST' }));
  const install = installSchema.parse(await registered.json());
  const authorization = authorizationOf(install);
  const call = (method: string, path: string, body?: BodyInit, headers?: Record<string, string>) =>
    fetch(serverUrl + path, { method, body, headers: { authorization, ...headers } });

  const post = (path: string, body: unknown) =>
    call('POST', path, JSON.stringify(body), { 'content-type': 'application/json' });
  const create = ({ report, files }: Omit<SampleShare, 'contents'>) => post('/v1/shares', { report, files });
  const begin = async (sample: SampleShare) =>
    createdShareSchema.parse(await (await succeeded(create(sample))).json());
  const upload = (id: string, name: string, bytes: Uint8Array = new Uint8Array()) =>
    call('PUT', `/v1/shares/${id}/files/${encodeURIComponent(name)}`, new Uint8Array(bytes));

  return {
    ...install,
    authorization,
    call,
    post,
    create,
    begin,
    upload,
    remove: (id: string, headers?: Record<string, string>) =>
      call('DELETE', `/v1/shares/${id}`, undefined, headers),
    async publish(sample: SampleShare) {
      const share = await begin(sample);
      for (const [name, bytes] of Object.entries(sample.contents))
        await succeeded(upload(share.id, name, bytes));
      return share;
    },
  };
}
export type Caller = Awaited<ReturnType<typeof newCaller>>;
