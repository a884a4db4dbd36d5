import jsrsasign from 'jsrsasign';
import { createSign, generateKeyPairSync, randomUUID, X509Certificate } from 'node:crypto';

export const BUNDLE_ID = 'test.tsuzuri';
const APP_APPLE_ID = 1234567890;
const DER_NULL = '0500';

/** `marker` is the extension by which Apple's library knows each link of the chain. */
function certify(name: string, issuer?: { name: string; privateKey: string }, marker?: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: name !== 'Leaf' },
      ...(marker ? [{ extname: marker, extn: DER_NULL }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Signs as the App Store does, with a certificate chain made on the spot. */
export function createAppleSigner() {
  const root = certify('Root');
  const intermediate = certify('Intermediate', root, '1.2.840.113635.100.6.2.1');
  const leaf = certify('Leaf', intermediate, '1.2.840.113635.100.6.11.1');
  const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) };

  function sign(payload: object) {
    const body = [header, { signedDate: Date.now(), ...payload }]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const signature = createSign('sha256')
      .update(body)
      .sign({ key: leaf.privateKey, dsaEncoding: 'ieee-p1363' }, 'base64url');
    return `${body}.${signature}`;
  }

  const app = { bundleId: BUNDLE_ID, environment: 'Production' };
  return {
    options: {
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      rootCertificates: [root.der],
      onlineChecks: false,
    },
    transaction: (productId: string, changes: object = {}) =>
      sign({
        ...app,
        productId,
        quantity: 1,
        transactionId: randomUUID(),
        appTransactionId: randomUUID(),
        ...changes,
      }),
    notification: (notificationType: string, signedTransactionInfo: string, signedDate = Date.now()) =>
      sign({
        notificationType,
        signedDate,
        data: { ...app, appAppleId: APP_APPLE_ID, signedTransactionInfo },
      }),
  };
}

export type AppleSigner = ReturnType<typeof createAppleSigner>;
