import { router } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A screen opened by a link has nothing behind it, and leads to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** While there is a handler, Android's back goes to it and not to the navigator. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
