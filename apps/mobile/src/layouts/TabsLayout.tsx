import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSession } from '../features/session/session.ts';
import { UnderDockContext } from '../ui/dock-geometry.ts';
import { Dock } from '../ui/Dock.tsx';

export function TabsLayout(): ReactNode {
  if (useSession().onboarding) return <Redirect href="/onboarding" />;
  return (
    <UnderDockContext value={true}>
      <Tabs tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
      </Tabs>
    </UnderDockContext>
  );
}
