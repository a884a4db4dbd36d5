import { errorReplySchema } from '@tsuzuri/contract';
import { z } from 'zod';
import { ServerError } from '@/services/ports/server';

export interface RawReply {
  status: number;
  body: string;
}

/** The reply of a route that answers 204. A Wi-Fi login page's 200 doesn't pass for it. */
export const noContent = z.undefined();

export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return null;
  }
}

export function readReply<Reply>({ status, body }: RawReply, schema: z.ZodType<Reply>): Reply {
  const content = status === 204 ? undefined : parseJson(body);
  if (status < 200 || status >= 300) {
    throw new ServerError(status, errorReplySchema.safeParse(content).data?.error.code ?? 'bad_reply');
  }
  const reply = schema.safeParse(content);
  if (!reply.success) throw new ServerError(status, 'bad_reply', { cause: reply.error });
  return reply.data;
}
