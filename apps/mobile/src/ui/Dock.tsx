import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useDockBottom } from './dock-geometry.ts';
import { haptics } from './haptics.ts';
import { Icon } from './Icon.tsx';
import { Tap } from './Tap.tsx';
import { Text } from './Text.tsx';
import { radius, SHADOW, size, space, useColors } from './theme.ts';

const TABS = [
  { route: 'index', label: 'Início', icon: 'home' },
  { route: 'transactions', label: 'Extrato', icon: 'receipt' },
  { route: 'planning', label: 'Planejar', icon: 'pie-chart' },
  { route: 'more', label: 'Mais', icon: 'grid' },
] as const;

const ADD_BY_CHAT = { label: 'Anotar pela conversa', href: '/chat' };
const ADD_BY_FORM = { label: 'Adicionar transação', href: '/transaction/new' };

export function Dock({ state, navigation }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const current = state.routes[state.index]?.name;
  const add = current === 'transactions' ? ADD_BY_FORM : ADD_BY_CHAT;

  function openTab(route: string): void {
    haptics.select();
    navigation.navigate(route);
  }

  function startAdding(): void {
    haptics.tap();
    router.navigate(add.href);
  }

  return (
    <View style={[styles.dock, { paddingBottom: useDockBottom() }]}>
      <Fade color={colors.canvas} />
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.bar }]}>
        {TABS.map((tab) => (
          <Tab key={tab.route} tab={tab} current={tab.route === current} onOpen={openTab} />
        ))}
      </View>
      <Tap
        aria-label={add.label}
        onPress={startAdding}
        style={[styles.add, { backgroundColor: colors.brand }]}
      >
        <Icon name="add" size={32} color="onBrand" />
      </Tap>
    </View>
  );
}

interface TabProps {
  tab: (typeof TABS)[number];
  current: boolean;
  onOpen: (route: string) => void;
}

function Tab({ tab, current, onOpen }: TabProps): ReactNode {
  const { barPick } = useColors();
  const color = current ? 'onBarPick' : 'onBar';
  return (
    <Tap
      // VoiceOver has no word for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={tab.label}
      aria-selected={current}
      onPress={() => onOpen(tab.route)}
      style={[styles.tab, current && { backgroundColor: barPick }]}
    >
      <Icon name={current ? tab.icon : `${tab.icon}-outline`} size={22} color={color} />
      <Text variant="dock" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {tab.label}
      </Text>
    </Tap>
  );
}

function Fade({ color }: { color: string }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="dock-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0} />
            <Stop offset="0.35" stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dock-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: space.s,
    paddingTop: space.l,
    paddingHorizontal: space.l,
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  bar: {
    flex: 1,
    height: size.dock,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radius.capsule,
    boxShadow: SHADOW,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
  },
  add: {
    width: size.dock,
    height: size.dock,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.dock / 2,
    borderBottomRightRadius: 10,
    boxShadow: SHADOW,
  },
});
