import { authorizationOf, installSchema } from '@tsuzuri/contract';
import axios from 'axios';
import type { z } from 'zod';
import type { UploadOptions } from '@/services/ports/links';
import { ServerError } from '@/services/ports/server';
import type { Network, Secrets } from '@/services/ports/system';
import { throwIfCancelled } from '@/utils/tasks';
import { createInstallKeeper } from './install';
import { noContent, readReply, type RawReply } from './replies';

type Headers = Record<string, string>;

/** PUTs a file's bytes. axios can't: on a phone it turns them into JSON or base64. */
export type SendFile = (
  upload: { url: string; uri: string; headers: Headers } & UploadOptions,
) => Promise<RawReply>;

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  headers?: Headers;
  reply: z.ZodType<Reply>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Every call speaks for this phone's install, and fails with a `ServerError` unless it was cancelled. */
export interface ApiClient {
  request<Reply>(request: ApiRequest<Reply>): Promise<Reply>;
  upload(upload: { path: string; uri: string; mediaType: string } & UploadOptions): Promise<void>;
  installId(): Promise<string>;
}

interface ApiParts {
  baseUrl: string;
  secrets: Secrets;
  sendFile: SendFile;
  /** With it, a call made offline fails at once. */
  network?: Network;
}

const USUAL_TIMEOUT_MS = 20_000;

export function createApiClient({ baseUrl, secrets, sendFile, network }: ApiParts): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    responseType: 'text',
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  async function reach(send: () => Promise<RawReply>, signal?: AbortSignal): Promise<RawReply> {
    if (network && !(await network.isOnline())) throw new ServerError(null, 'unreachable');
    try {
      return await send();
    } catch (cause) {
      throwIfCancelled(signal);
      const timedOut = axios.isAxiosError(cause) && cause.code === 'ETIMEDOUT';
      throw new ServerError(null, timedOut ? 'timeout' : 'unreachable', { cause });
    }
  }

  async function call<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    const { method, path, body, headers, reply, timeoutMs = USUAL_TIMEOUT_MS, signal } = request;
    const send = () =>
      http
        .request<string>({ method, url: path, data: body, headers, timeout: timeoutMs, signal })
        .then(({ status, data }) => ({ status, body: data }));
    return readReply(await reach(send, signal), reply);
  }

  const currentInstall = createInstallKeeper(secrets, (signal) =>
    call({ method: 'POST', path: '/v1/install', body: {}, reply: installSchema, signal }),
  );

  async function asInstall<Reply>(send: (authorization: string) => Promise<Reply>, signal?: AbortSignal) {
    const install = await currentInstall({ signal });
    try {
      return await send(authorizationOf(install));
    } catch (error) {
      if (!(error instanceof ServerError) || error.code !== 'unknown_install') throw error;
      return send(authorizationOf(await currentInstall({ rejected: install, signal })));
    }
  }

  return {
    request: (request) =>
      asInstall(
        (authorization) => call({ ...request, headers: { ...request.headers, authorization } }),
        request.signal,
      ),
    upload: ({ path, mediaType, ...upload }) =>
      asInstall(async (authorization) => {
        const headers = { authorization, 'Content-Type': mediaType };
        const send = () => sendFile({ ...upload, url: http.getUri({ url: path }), headers });
        return readReply(await reach(send, upload.signal), noContent);
      }, upload.signal),
    installId: async () => (await currentInstall()).installId,
  };
}
