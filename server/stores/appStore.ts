import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { invalidReceipt, storeUnavailable, worthOf, wrongProduct, type AppStore } from './store';

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Whether to ask Apple if a signing certificate has been revoked. */
  onlineChecks: boolean;
}

const transactionSchema = z.object({
  transactionId: z.string().min(1),
  appTransactionId: z.string().min(1),
  environment: z.enum(Environment),
  productId: z.string(),
  quantity: z.int().positive().optional(),
  revocationDate: z.number().optional(),
});

const MEANS_REFUNDED = new Map<unknown, boolean>([
  [NotificationTypeV2.REFUND, true],
  [NotificationTypeV2.REVOKE, true],
  [NotificationTypeV2.REFUND_REVERSED, false],
]);

const isRetryable = (error: unknown) =>
  error instanceof VerificationException &&
  error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;

export function createAppStore({
  bundleId,
  appAppleId,
  rootCertificates,
  onlineChecks,
}: AppStoreOptions): AppStore {
  // App Review buys in the sandbox. The library's other environments skip the signature check.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, onlineChecks, environment, bundleId, appAppleId),
  );

  async function verified<Payload>(decode: (verifier: SignedDataVerifier) => Promise<Payload>) {
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (isRetryable(error)) throw storeUnavailable(error);
      }
    }
    throw invalidReceipt('The App Store did not sign this for this app.');
  }

  async function readTransaction(signed: string) {
    const { data } = transactionSchema.safeParse(
      await verified((verifier) => verifier.verifyAndDecodeTransaction(signed)),
    );
    if (!data) throw invalidReceipt('The transaction does not name its purchaser and product.');
    // Each environment numbers its own transactions and accounts.
    return {
      ...data,
      transactionId: `${data.environment}:${data.transactionId}`,
      purchaser: `apple:${data.environment}:${data.appTransactionId}`,
    };
  }

  return {
    async verify(sku, receipt) {
      const { transactionId, purchaser, productId, quantity, environment, revocationDate } =
        await readTransaction(receipt);
      if (productId !== sku) throw wrongProduct();
      return {
        transactionId,
        purchaser,
        ...worthOf('apple', sku, quantity),
        sandbox: environment === Environment.SANDBOX,
        refundedAt: revocationDate === undefined ? null : new Date(revocationDate),
      };
    },

    async readNotification(signedPayload) {
      const { notificationType, signedDate, data } = await verified((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      const refunded = MEANS_REFUNDED.get(notificationType);
      if (refunded === undefined || !signedDate || !data?.signedTransactionInfo) return null;
      const { transactionId } = await readTransaction(data.signedTransactionInfo);
      return { transactionId, refunded, decidedAt: new Date(signedDate) };
    },
  };
}
