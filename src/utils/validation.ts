import { countCharacters } from '@tsuzuri/contract';
import { z } from 'zod';
import type { MessageKey } from '@/locales';
import { AppError } from './errors';

// An input's rules are declared once, as a schema whose errors are message keys, for the form and the service.

/** Text of up to `limit` characters, without stray spaces at its ends. */
export const optionalText = (limit: number) =>
  z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= limit, {
      error: 'common.errors.tooLong' satisfies MessageKey,
      params: { limit },
    });

export const requiredText = (limit: number, whenEmpty: MessageKey) => optionalText(limit).min(1, whenEmpty);

/** Returns the cleaned input, or throws its first fault. */
export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [fault] = result.error.issues;
  throw new AppError(fault?.message as MessageKey, fault?.code === 'custom' ? fault.params : {});
}
