import { createStoreBilling } from '@foiquanto/mobile/features/billing/store-billing';
import { launch, see, seeNo, setUpPhone, startServer, tap } from '@foiquanto/test/app';
import { screen, waitFor } from '@testing-library/react-native';
import * as iap from 'expo-iap';
import { Linking, Platform } from 'react-native';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: async () => true,
  restorePurchases: async () => undefined,
  fetchProducts: async () => [
    { displayPrice: 'R$ 14,90', subscriptionOffers: [{ offerTokenAndroid: 'offer' }] },
  ],
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
  requestPurchase: jest.fn(async () => []),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
}));

const SUBSCRIBE = 'Assinar por R$ 14,90 ao mês';

let server, user;

beforeEach(async () => {
  iap.getAvailablePurchases.mockResolvedValue([]);
  server = await startServer();
  user = await server.addUser();
});

async function openPlan() {
  await launch(
    { ...(await setUpPhone(server, user)), createBilling: createStoreBilling },
    '/billing',
  );
}

async function payAtStore() {
  const { purchaseToken } = await server.fakes.stores.sell(user.id, '2027-02-14T15:00:00Z');
  return { purchaseToken, purchaseState: 'purchased' };
}

async function subscribe(listen, outcome) {
  await tap(SUBSCRIBE);
  await waitFor(() => expect(iap.requestPurchase).toHaveBeenCalled());
  listen.mock.lastCall[0](outcome);
}

test('the trial can be started and cancelled, and is not offered again', async () => {
  await openPlan();

  await tap('Testar 30 dias grátis');
  await see('Restam 30 dias, até 13 de fevereiro');
  await tap('Cancelar o teste');
  await tap('Voltar ao plano grátis');

  await see('Seu teste terminou em 14 de janeiro');
  await seeNo('Testar 30 dias grátis');
});

test('a purchase is made in the user’s name, and finished once the server has granted Premium', async () => {
  await openPlan();

  await subscribe(iap.purchaseUpdatedListener, await payAtStore());

  await see('Renova em 14 de fevereiro');
  expect(iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: user.id },
    google: { obfuscatedAccountId: user.id, subscriptionOffers: [{ offerToken: 'offer' }] },
  });
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('backing out of the store’s sheet changes nothing and is no error', async () => {
  await openPlan();

  await subscribe(iap.purchaseErrorListener, { code: iap.ErrorCode.UserCancelled });

  await screen.findByRole('button', { name: SUBSCRIBE, busy: false });
  await see('Plano grátis');
  expect(screen.queryByText(/não concluiu/)).toBeNull();
});

test('a purchase that the server could not check stays unfinished, and can be restored', async () => {
  const purchase = await payAtStore();
  await server.fakes.stores.setReachable(false);
  await openPlan();
  await subscribe(iap.purchaseUpdatedListener, purchase);
  await see(/A loja não respondeu/);
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  await server.fakes.stores.setReachable(true);
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
  await tap('Restaurar compra');

  await see('Plano Premium');
});

test('a payment that cleared while the app was closed is collected on opening', async () => {
  iap.getAvailablePurchases.mockResolvedValue([await payAtStore()]);

  await openPlan();

  await see('Plano Premium');
});

test('cancelling leads to the store that charges, which need not be this phone’s', async () => {
  const [store, name, host] = Platform.select({
    ios: ['google', 'Play Store', 'play.google.com'],
    android: ['apple', 'App Store', 'apps.apple.com'],
  });
  await user.post('/billing/purchases', { ...(await payAtStore()), store });
  await openPlan();

  await tap('Como cancelar a assinatura');
  await tap(`Abrir a ${name}`);

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(host)));
});
