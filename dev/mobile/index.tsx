import { App } from '@foiquanto/mobile/App';
import { createDeviceServices } from '@foiquanto/mobile/services/device/services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createFakeBilling } from './fake-billing.ts';

// The server runs on the computer that this bundle came from.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const services = {
  ...createDeviceServices(),
  apiUrl: `http://${hostname}:3000`,
  createBilling: createFakeBilling,
};

registerRootComponent(() => <App services={services} />);
