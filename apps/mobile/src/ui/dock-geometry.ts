import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from './theme.ts';

/** True for the four screens that the dock floats over. */
export const UnderDockContext = createContext(false);

export function useDockBottom(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'android' ? bottom + space.s : Math.max(bottom - 10, space.m);
}

export function useDockTop(): number {
  return useDockBottom() + size.dock;
}

/** The padding that ends a scrolling list clear of the dock, or else of the home bar. */
export function useBottomClearance(): number {
  const dockTop = useDockTop();
  const { bottom } = useSafeAreaInsets();
  return (use(UnderDockContext) ? dockTop : bottom) + space.xxl;
}
