import { z } from 'zod';
import { countCharacters } from './characters';

export const STORES = ['apple', 'google'] as const;
export type StoreName = (typeof STORES)[number];

export const PRODUCT_IDS = ['credits_10', 'credits_50', 'credits_200', 'pro'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PRODUCT_CREDITS: Record<ProductId, number> = {
  credits_10: 10,
  credits_50: 50,
  credits_200: 200,
  pro: 0,
};

/** A product's ids in a store. Play won't sell a pack that is still owned, so there each has a twin. */
export const skusOf = (store: StoreName, product: ProductId): string[] =>
  store === 'google' && product !== 'pro' ? [product, `${product}_b`] : [product];

export const productOfSku = (store: StoreName, sku: string) =>
  PRODUCT_IDS.find((product) => skusOf(store, product).includes(sku));

export const MAX_DRAFT_CHARACTERS = 2000;
/** One character can carry any number of combining marks, so a draft's raw length has a limit too. */
const MAX_DRAFT_CODE_UNITS = MAX_DRAFT_CHARACTERS * 12;
export const POLISH_TIMEOUT_MS = 30_000;

export function draftProblem(text: string): 'empty' | 'tooLong' | null {
  if (text.trim() === '') return 'empty';
  if (text.length > MAX_DRAFT_CODE_UNITS || countCharacters(text) > MAX_DRAFT_CHARACTERS) return 'tooLong';
  return null;
}

export const entitlementSchema = z.object({ proUnlocked: z.boolean(), aiCredits: z.int().min(0) });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const receiptSchema = z.object({
  store: z.enum(STORES),
  productId: z.string().min(1).max(100),
  receipt: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const polishRequestSchema = z.strictObject({
  text: z
    .string()
    .refine((text) => !draftProblem(text), `must be 1 to ${MAX_DRAFT_CHARACTERS} characters, and not blank`),
});

export const polishKeySchema = z
  .string()
  .regex(/^[!-~]{1,100}$/, 'must be 1 to 100 visible ASCII characters');

export const polishReplySchema = z.object({ result: z.string().min(1), balance: z.int().min(0) });
export type PolishReply = z.infer<typeof polishReplySchema>;

/** `paid` means that asking again with the same key and text costs nothing. */
export const polishStatusSchema = z.object({ status: z.enum(['unpaid', 'running', 'paid']) });
export type PolishStatus = z.infer<typeof polishStatusSchema>['status'];
