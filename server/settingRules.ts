import { z } from 'zod';

const numberRule = (kind: string) => ({ error: `must be ${kind}, in digits with no commas or unit` });

export const positiveNumber = z.coerce.number(numberRule('a number above 0')).positive();
export const positiveCount = z.coerce.number(numberRule('a whole number above 0')).int().positive();
export const countBetween = (min: number, max: number) =>
  z.coerce
    .number({ error: `must be a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);

export const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

/** Checked even when another setting is wrong, so that one start names every fault. */
export const allOrNone = (...names: string[]) =>
  z.superRefine<Record<string, unknown>>(
    (settings, context) => {
      const given = names.find((name) => settings[name] !== undefined);
      if (!given) return;
      for (const name of names.filter((name) => settings[name] === undefined)) {
        context.addIssue({ code: 'custom', path: [name], message: `${given} needs it` });
      }
    },
    { when: () => true },
  );
