import { z } from 'zod';

export const installSchema = z.object({ installId: z.uuid(), token: z.string().min(1) });
export type Install = z.infer<typeof installSchema>;

export const authorizationOf = ({ installId, token }: Install) => `Bearer ${installId}.${token}`;
