import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Tap } from '../../ui/Tap.tsx';
import { Text } from '../../ui/Text.tsx';
import { radius, size, space, useColors } from '../../ui/theme.ts';

export function ChatPrompt(): ReactNode {
  const { brandPaper, onBrand } = useColors();
  return (
    <Tap
      onPress={() => router.navigate('/chat')}
      style={[styles.bubble, { backgroundColor: brandPaper }]}
    >
      <Text color="onBrandMuted">
        <Text weight="600" color="onBrand">
          Foi quanto?
        </Text>{' '}
        Me conta aqui
      </Text>
      <View style={[styles.disc, { backgroundColor: onBrand }]}>
        <Icon name="chatbubble-ellipses" color="brand" />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    padding: (size.button - size.tile) / 2,
    paddingLeft: space.l,
    borderRadius: size.button / 2,
    borderBottomLeftRadius: radius.tight,
  },
  disc: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
