import { join } from 'node:path';
import type { User } from '@foiquanto/contracts/users';
import type { Clock } from '@foiquanto/domain/time';
import { LAST_DATA_KEY, saveSession } from '@foiquanto/mobile/features/session/session-store';
import { ServicesContext, type Services } from '@foiquanto/mobile/services/services';
import { cleanupAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createFakePhone, type FakePhone } from '../fakes/app/phone.ts';
import { createClient } from '../support/client.ts';

const ROUTES = join(__dirname, '../../apps/mobile/app');

interface Server {
  url: string;
  clock: Clock;
}

/** A phone with the app installed but closed, and signed in if a user is given. */
export async function setUpPhone(server: Server, user?: { token: string }): Promise<FakePhone> {
  const phone = createFakePhone({ apiUrl: server.url, clock: server.clock });
  if (user) {
    const profile = await createClient(server.url, user.token).get<User>('/me');
    await saveSession(phone, { token: user.token, user: profile });
  }
  return phone;
}

/** Starts the real app at a route, first killing the one that is running. */
export async function launch(phone: Services, location = '/'): Promise<void> {
  await cleanupAsync();
  await renderAsync(
    <ServicesContext value={phone}>
      <ExpoRoot context={getMockContext(ROUTES)} location={location} />
    </ServicesContext>,
  );
  await screen.findAllByText(/./);
}

export async function openApp(
  server: Server,
  user?: { token: string },
  location?: string,
): Promise<FakePhone> {
  const phone = await setUpPhone(server, user);
  await launch(phone, location);
  return phone;
}

/** Waits until the data that the phone keeps for offline use holds this text. */
export async function untilKept(phone: Services, text: string): Promise<void> {
  await waitFor(async () => expect(await phone.storage.getItem(LAST_DATA_KEY)).toContain(text));
}
