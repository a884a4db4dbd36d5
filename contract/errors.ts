import { z } from 'zod';

/** The body of every reply that is not a success. Programs read `code`, and developers read `message`. */
export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorReply = z.infer<typeof errorReplySchema>;
