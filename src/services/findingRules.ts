import { countCharacters } from '@tsuzuri/contract';
import { z } from 'zod';
import type { MessageKey } from '@/locales';
import { AppError } from '@/utils/errors';

export const limitedText = (max: number, tooLong: MessageKey) =>
  z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= max, tooLong);

export const requiredText = (max: number, empty: MessageKey, tooLong: MessageKey) =>
  limitedText(max, tooLong).min(1, empty);

/** Parses with a schema whose messages are message keys. */
export function checked<Fields>(schema: z.ZodType<Fields>, input: unknown): Fields {
  const { success, data, error } = schema.safeParse(input, { error: () => 'common.errors.unexpected' });
  if (!success) throw new AppError(error.issues[0]?.message as MessageKey);
  return data;
}
