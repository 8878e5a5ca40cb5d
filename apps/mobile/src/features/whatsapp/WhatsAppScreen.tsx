import type { WhatsAppNumber } from '@foiquanto/contracts/whatsapp';
import { findNumberLimit } from '@foiquanto/domain/whatsapp';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { AddRow } from '../../ui/AddRow.tsx';
import { Group } from '../../ui/Group.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState, UnavailableState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { NumberGroup } from './NumberGroup.tsx';
import { useWhatsAppNumbers } from './queries.ts';

function openNewNumber(): void {
  router.navigate('/whatsapp/new');
}

export function WhatsAppScreen(): ReactNode {
  return (
    <Screen title="WhatsApp">
      <QueryView query={useWhatsAppNumbers()}>
        {(numbers) => (numbers.length === 0 ? <NoNumbers /> : <Numbers numbers={numbers} />)}
      </QueryView>
    </Screen>
  );
}

function NoNumbers(): ReactNode {
  const { available } = useUser();
  if (!available.whatsapp) {
    return (
      <UnavailableState icon="logo-whatsapp" message="Enquanto isso, anote pela conversa do app." />
    );
  }
  return (
    <EmptyState
      icon="logo-whatsapp"
      look="gain"
      title="Anote pelo WhatsApp"
      message="Conecte seu número e mande “paguei 150 de luz”, um áudio ou a foto do comprovante."
      action={{ label: 'Conectar número', onPress: openNewNumber }}
    />
  );
}

function Numbers({ numbers }: { numbers: WhatsAppNumber[] }): ReactNode {
  const isAvailable = useUser().available.whatsapp;
  const linkedCount = numbers.filter((number) => number.verified).length;
  return (
    <Column gap="l">
      {!isAvailable && <Notice tone="caution" message="Indisponível no momento." />}
      {isAvailable && linkedCount > 0 && (
        <Notice
          icon="chatbubble-ellipses"
          message="Para anotar, mande algo como “paguei 150 de luz” na conversa em que o código chegou."
        />
      )}
      {numbers.map((number) => (
        <NumberGroup key={number.id} number={number} />
      ))}
      {isAvailable && <AddNumber linkedCount={linkedCount} />}
    </Column>
  );
}

function AddNumber({ linkedCount }: { linkedCount: number }): ReactNode {
  const { plan } = useUser();
  const limit = findNumberLimit(linkedCount, plan);
  if (limit && plan !== 'free') return <Text variant="note">{limit}</Text>;
  return (
    <Group>
      <AddRow title="Novo número" limit={limit} onPress={openNewNumber} />
    </Group>
  );
}
