import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { hextob64, KEYUTIL, KJUR } from 'jsrsasign';
import { afterEach, expect, test, vi } from 'vitest';
import { createAppStore } from './app-store.ts';

const EXPIRY = Date.parse('2027-02-14T15:00:00Z');
const GRACE_END = Date.parse('2027-03-02T15:00:00Z');
const TRANSACTION = {
  bundleId: 'app.example',
  environment: 'Production',
  originalTransactionId: '2000123',
  productId: 'premium',
  appAccountToken: 'buyer',
  expiresDate: EXPIRY,
  signedDate: Date.parse('2027-01-14T15:00:00Z'),
};

function certify(name, ext, issuer) {
  const { prvKeyObj: key, pubKeyObj } = KEYUTIL.generateKeypair('EC', 'secp256r1');
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: pubKeyObj,
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.key ?? key,
  });
  return { name, key, base64: hextob64(certificate.tohex()) };
}

/** A chain shaped like Apple's, with the two marks that its library looks for. */
function createSigner() {
  const authority = { extname: 'basicConstraints', cA: true };
  const mark = (oid) => ({ extname: oid, extn: '0500' });
  const root = certify('Root', [authority]);
  const middle = certify('Middle', [authority, mark('1.2.840.113635.100.6.2.1')], root);
  const leaf = certify('Leaf', [mark('1.2.840.113635.100.6.11.1')], middle);
  const header = { alg: 'ES256', x5c: [leaf.base64, middle.base64, root.base64] };
  return { root, sign: (payload) => KJUR.jws.JWS.sign('ES256', header, payload, leaf.key) };
}

const apple = createSigner();
const store = createAppStore({
  bundleId: 'app.example',
  appId: 1,
  issuerId: 'issuer',
  keyId: 'key',
  signingKey: KEYUTIL.getPEM(apple.root.key, 'PKCS8PRV'),
  rootCertificate: Buffer.from(apple.root.base64, 'base64'),
});

function appleAnswers(status) {
  const latest = {
    status,
    originalTransactionId: TRANSACTION.originalTransactionId,
    signedTransactionInfo: apple.sign(TRANSACTION),
    signedRenewalInfo: apple.sign({
      ...TRANSACTION,
      autoRenewStatus: 1,
      gracePeriodExpiresDate: GRACE_END,
    }),
  };
  const reply = Response.json({ data: [{ lastTransactions: [latest] }] });
  vi.spyOn(AppStoreServerAPIClient.prototype, 'makeFetchRequest').mockResolvedValue(reply);
}

afterEach(() => vi.restoreAllMocks());

test.each(['Production', 'Sandbox'])(
  'a transaction signed in %s names its subscription',
  async (environment) => {
    expect(await store.identify(apple.sign({ ...TRANSACTION, environment }))).toBe(
      `${environment}:2000123`,
    );
  },
);

test.each([
  ['signed by someone else', () => createSigner().sign(TRANSACTION)],
  [
    'that claims to come from Xcode',
    () => createSigner().sign({ ...TRANSACTION, environment: 'Xcode' }),
  ],
  ['of another app', () => apple.sign({ ...TRANSACTION, bundleId: 'other.example' })],
  ['that is not one at all', () => 'forged'],
])('a transaction %s is not recognised', async (_, forge) => {
  expect(await store.identify(forge())).toBeNull();
});

test.each([
  ['ACTIVE', new Date(EXPIRY)],
  ['BILLING_GRACE_PERIOD', new Date(GRACE_END)],
  ['BILLING_RETRY', null],
  ['REVOKED', null],
])('a subscription is paid for as long as its status %s says', async (status, paidUntil) => {
  appleAnswers(Status[status]);

  expect(await store.lookUp('Production:2000123')).toMatchObject({
    productId: 'premium',
    buyerId: 'buyer',
    paidUntil,
  });
});
