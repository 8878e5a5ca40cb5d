import type { Day } from '@foiquanto/domain/calendar';
import { dayLabel } from '@foiquanto/domain/day-labels';
import { capitalize } from '@foiquanto/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../services/signed-in.ts';
import { Appear } from '../../ui/Appear.tsx';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { AfterAMoment } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { radius, space, useColors } from '../../ui/theme.ts';
import { Aside } from './Aside.tsx';
import type { Outbox } from './outbox.ts';
import { Reply } from './Reply.tsx';
import type { ThreadItem } from './thread.ts';
import { TypingDots } from './TypingDots.tsx';

interface MessageProps {
  item: ThreadItem;
  outbox: Outbox;
}

/** The user's bubble, and what became of it. */
export function Message({ item, outbox }: MessageProps): ReactNode {
  const backgroundColor = useColors().brand;
  return (
    <Column gap="m" style={styles.message}>
      {item.opensDay && <DayMark day={item.opensDay} />}
      <Column style={styles.sent}>
        <Appear style={[styles.bubble, { backgroundColor }]}>
          <Text color="onBrand" selectable aria-label={`Você: ${item.message}`}>
            {item.message}
          </Text>
        </Appear>
        {item.state === 'failed' && <NotSent item={item} outbox={outbox} />}
      </Column>
      {item.state === 'sending' && (
        <AfterAMoment>
          <TypingDots />
        </AfterAMoment>
      )}
      {item.state === 'corrected' && (
        <Aside icon="pencil-outline" text="Anotado e corrigido depois" />
      )}
      {item.state === 'answered' && <Reply exchange={item.exchange} />}
    </Column>
  );
}

function DayMark({ day }: { day: Day }): ReactNode {
  return (
    <Text variant="note" role="heading" align="center">
      {capitalize(dayLabel(day, useToday()))}
    </Text>
  );
}

function NotSent({ item: { id, message }, outbox }: MessageProps): ReactNode {
  return (
    <Inline gap="xs" wrap>
      <Text variant="label" color="danger">
        Não enviada ·
      </Text>
      <Button kind="link" label="Tentar de novo" onPress={() => outbox.send(message, id)} />
      <IconButton
        kind="link"
        icon="trash-outline"
        label="Descartar mensagem"
        onPress={() => outbox.discard(id)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: space.s },
  sent: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: radius.tight,
  },
});
