import { registerRootComponent } from 'expo';
import { App } from './src/App.tsx';
import { createStoreBilling } from './src/features/billing/store-billing.ts';
import { createDeviceServices } from './src/services/device/services.ts';
import { requireHttps } from './src/services/server-address.ts';

const services = {
  ...createDeviceServices(),
  apiUrl: requireHttps(process.env.EXPO_PUBLIC_API_URL),
  createBilling: createStoreBilling,
};

registerRootComponent(() => <App services={services} />);
