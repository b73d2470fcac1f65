import 'reflect-metadata';

import { Extension, BasicConstraintsExtension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

// The extensions that mark Apple's intermediate and its receipt-signing certificate.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, false, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions,
  });
  return { subject, privateKey, certificate };
}

/** A root, an intermediate and a leaf in the shape of the App Store's, with new keys. */
export async function createCertificateChain() {
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const root = await issueCertificate('CN=Test Root', [authority]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authority, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Receipt Signing',
    [new Extension(RECEIPT_SIGNING_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

export type CertificateChain = Awaited<ReturnType<typeof createCertificateChain>>;
