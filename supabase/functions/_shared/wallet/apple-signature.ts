import * as asn1 from 'asn1js';
import * as pki from 'pkijs';
import { passSigner } from './apple-certificate.ts';

const ATTRIBUTES = {
  contentType: '1.2.840.113549.1.9.3',
  digest: '1.2.840.113549.1.9.4',
  time: '1.2.840.113549.1.9.5',
};

/** A detached PKCS #7 signature with Apple's intermediate certificate and the signing time, as Wallet requires. */
export async function signManifest(manifest: Uint8Array<ArrayBuffer>) {
  const { own, issuer, key } = await passSigner();
  const attribute = (type: string, value: object) => new pki.Attribute({ type, values: [value] });

  const signed = new pki.SignedData({
    version: 1,
    encapContentInfo: new pki.EncapsulatedContentInfo({ eContentType: pki.ContentInfo.DATA }),
    certificates: [own, issuer],
    signerInfos: [
      new pki.SignerInfo({
        version: 1,
        sid: new pki.IssuerAndSerialNumber({ issuer: own.issuer, serialNumber: own.serialNumber }),
        signedAttrs: new pki.SignedAndUnsignedAttributes({
          type: 0,
          // DER wants a set's members in order of their encoding, here the shortest first.
          attributes: [
            attribute(ATTRIBUTES.contentType, new asn1.ObjectIdentifier({ value: pki.ContentInfo.DATA })),
            attribute(ATTRIBUTES.time, new asn1.UTCTime({ valueDate: new Date() })),
            attribute(
              ATTRIBUTES.digest,
              new asn1.OctetString({ valueHex: await crypto.subtle.digest('SHA-256', manifest) }),
            ),
          ],
        }),
      }),
    ],
  });
  await signed.sign(key, 0, 'SHA-256');

  const envelope = new pki.ContentInfo({
    contentType: pki.ContentInfo.SIGNED_DATA,
    content: signed.toSchema(),
  });
  return new Uint8Array(envelope.toSchema().toBER());
}
