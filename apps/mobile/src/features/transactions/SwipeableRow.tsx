import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAction } from '../../ui/action.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Tap } from '../../ui/Tap.tsx';
import { Text } from '../../ui/Text.tsx';
import { space, useColors } from '../../ui/theme.ts';
import { useDeletion } from './deletion.ts';
import type { Listed } from './listing.ts';
import { TransactionRow } from './TransactionRow.tsx';

/** Screen readers get the swipe's button as an action of the row. */
const ROW_ACTIONS = [{ name: 'delete', label: 'Excluir' }];

export function SwipeableRow({ transaction }: { transaction: Listed }): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const deletion = useAction(useDeletion());
  const backgroundColor = useColors().danger;

  function remove(): void {
    swipeable.current?.close();
    deletion.run(transaction);
  }

  function renderButton(): ReactNode {
    return (
      <Tap aria-hidden onPress={remove} style={[styles.button, { backgroundColor }]}>
        <Icon name="trash" color="onDanger" />
        <Text variant="note" weight="600" color="onDanger">
          Excluir
        </Text>
      </Tap>
    );
  }

  return (
    <Swipeable ref={swipeable} overshootRight={false} renderRightActions={renderButton}>
      <TransactionRow
        transaction={transaction}
        accessibilityActions={ROW_ACTIONS}
        onAccessibilityAction={remove}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
});
