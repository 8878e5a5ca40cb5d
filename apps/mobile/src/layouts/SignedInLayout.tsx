import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useLatePurchases } from '../features/billing/use-late-purchases.ts';
import { OutboxProvider } from '../features/chat/OutboxProvider.tsx';
import { useNotifications } from '../features/notifications/use-notifications.ts';
import { QueueProvider } from '../features/offline/QueueProvider.tsx';
import { useQueueReplay } from '../features/offline/use-queue-replay.ts';
import { useLiveUpdates } from '../features/session/live-updates.ts';
import { PaywallSheet } from '../features/session/PaywallSheet.tsx';
import { useSession } from '../features/session/session.ts';
import { SignedInProvider } from '../features/session/SignedInProvider.tsx';
import { SheetHost } from '../ui/sheets/SheetHost.tsx';

export function SignedInLayout(): ReactNode {
  const { session } = useSession();
  if (!session) return <Redirect href="/welcome" />;
  return (
    <SignedInProvider key={session.token} session={session}>
      <QueueProvider>
        <OutboxProvider>
          <SheetHost>
            <SignedInStack />
            <PaywallSheet />
          </SheetHost>
        </OutboxProvider>
        <BackgroundWork />
      </QueueProvider>
    </SignedInProvider>
  );
}

function SignedInStack(): ReactNode {
  const { onboarding } = useSession();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={onboarding}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

/** A component of its own, so that its state redraws no screen. */
function BackgroundWork(): ReactNode {
  useLiveUpdates();
  useQueueReplay();
  useNotifications();
  useLatePurchases();
  return null;
}
