import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { UnderDockContext } from '../ui/dock-geometry.ts';
import { Dock } from '../ui/Dock.tsx';

export function TabsLayout(): ReactNode {
  return (
    <UnderDockContext value={true}>
      <Tabs tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
      </Tabs>
    </UnderDockContext>
  );
}
