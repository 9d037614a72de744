import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { X509Certificate } from 'node:crypto';

const RECEIPT_SIGNER_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

const hasExtension = (certificate: X509Certificate, id: string) =>
  AsnConvert.parse(certificate.raw, Certificate).tbsCertificate.extensions?.some(
    ({ extnID }) => extnID === id,
  );

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

/** The payload of a JWS whose chain leads to the pinned root and was valid at signing. Throws otherwise. */
export async function openSignedByApple(jws: string, rootFingerprint: string): Promise<unknown> {
  const chain = (decodeProtectedHeader(jws).x5c ?? []).map(
    (der) => new X509Certificate(Buffer.from(der, 'base64')),
  );
  const [leaf, intermediate, root, extra] = chain;
  const trusted =
    leaf &&
    intermediate &&
    root &&
    !extra &&
    root.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_MARK) &&
    hasExtension(leaf, RECEIPT_SIGNER_MARK);
  if (!trusted) throw new Error('The certificate chain is not Apple’s.');

  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const content = JSON.parse(new TextDecoder().decode(payload));
  const wasValid = ({ validFrom, validTo }: X509Certificate) =>
    Date.parse(validFrom) <= content.signedDate && content.signedDate <= Date.parse(validTo);
  if (!chain.every(wasValid)) throw new Error('A certificate was not valid at signing.');
  return content;
}
