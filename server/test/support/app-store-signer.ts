import { webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { type JWTPayload, SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: webcrypto.CryptoKey },
) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(
    ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** A certificate chain with the extensions that Apple's verifier requires. */
export async function createAppStoreSigner() {
  const isAuthority = new BasicConstraintsExtension(true);
  const root = await createCertificate('CN=Root', [isAuthority]);
  const intermediate = await createCertificate(
    'CN=Intermediate',
    [isAuthority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Leaf',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );
  return {
    rootCertificate: root.der,
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
