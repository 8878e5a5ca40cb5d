import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { createSessionStore } from '../features/session/session-store.ts';
import { SessionContext, useSession } from '../features/session/session.ts';
import { useServices } from '../services/services.ts';
import { useColors, useScheme } from '../ui/theme.ts';
import { ToastHost } from '../ui/toast.tsx';

z.config(z.locales.ptBR());

function useNavigationTheme(): Theme {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: useColors().canvas } };
}

export function RootLayout(): ReactNode {
  const services = useServices();
  const [sessions] = useState(() => createSessionStore(services));
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().canvas }}>
      <KeyboardProvider>
        <ThemeProvider value={useNavigationTheme()}>
          <StatusBar style="auto" />
          <SessionContext value={sessions}>
            <RootStack />
          </SessionContext>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactNode {
  const { restored, restore, session } = useSession();

  useEffect(() => {
    void restore().then(SplashScreen.hide);
  }, [restore]);

  if (!restored) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* A second copy would bring a second socket and a second offline queue. */}
      <Stack.Screen name="(app)" dangerouslySingular />
      <Stack.Protected guard={session === null}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="magic-link" />
      </Stack.Protected>
    </Stack>
  );
}
