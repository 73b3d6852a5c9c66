import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

// Apple's library requires these extensions on the intermediate and the leaf certificate.
const APPLE_INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const APPLE_LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

/** Without `issuer`, the certificate is self-signed. */
function issueCertificate(name, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const certificatePem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }).getPEM();
  return { name, privateKey, certificate: new X509Certificate(certificatePem) };
}

/** Signs payloads in the App Store's JWS format, with a new certificate chain. */
export function createAppStoreSigner() {
  const root = issueCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediateExtensions = [AUTHORITY_EXTENSION, APPLE_INTERMEDIATE_EXTENSION];
  const intermediate = issueCertificate('Test Intermediate', intermediateExtensions, root);
  const leaf = issueCertificate('Test Leaf', [APPLE_LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );

  return {
    rootCertificate: root.certificate,
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
