import type { Session } from '@foiquanto/contracts/auth';
import { App } from '@foiquanto/mobile/App';
import { saveSession } from '@foiquanto/mobile/features/session/session-store';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';
import { createFakePhone, type FakePhone } from '../../test/fakes/app/phone.ts';

declare global {
  interface Window {
    /** Set by the screenshot run before the page loads. */
    session?: Session;
    /** Lets a scene work the stand-ins. */
    phone: FakePhone;
  }
}

// react-native-web lacks this one.
AccessibilityInfo.sendAccessibilityEvent = () => {};

async function start(): Promise<void> {
  const phone = createFakePhone({ apiUrl: location.origin, clock: { now: () => new Date() } });
  window.phone = phone;
  if (window.session) await saveSession(phone, window.session);
  registerRootComponent(() => <App services={phone} />);
}

void start();
