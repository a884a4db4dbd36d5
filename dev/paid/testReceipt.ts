/**
 * Reads `dev:<purchaser>:<transaction>`. The dev panel adds a fourth part: `refunded`, or the number of
 * credits that the receipt is worth in place of its product's.
 */
export function readTestReceipt(receipt: string) {
  const [, purchaser, transaction, extra] =
    /^dev:([^:\0]{1,200}):([^:\0]{1,200})(?::(refunded|-?\d{1,6}))?$/.exec(receipt) ?? [];
  if (!purchaser) return null;
  const refunded = extra === 'refunded';
  return {
    purchaser,
    transactionId: `${purchaser}:${transaction}`,
    refunded,
    credits: extra && !refunded ? Number(extra) : null,
  };
}
