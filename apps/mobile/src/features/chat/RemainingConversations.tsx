import type { ChatStatus } from '@foiquanto/contracts/chat';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import type { ReactNode } from 'react';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { Tap } from '../../ui/Tap.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';

export const FREE_LIMIT = `O plano grátis tem ${ALLOWANCES.free.conversationsPerDay} conversas por dia.`;

function describe(remaining: number, inConversation: boolean): string {
  if (remaining > 1) return `Restam ${remaining} conversas hoje`;
  if (remaining === 1) return 'Resta 1 conversa hoje';
  return inConversation ? 'Última conversa de hoje' : 'Sem conversas por hoje';
}

export function RemainingConversations({ status }: { status: ChatStatus }): ReactNode {
  const { remainingConversations: remaining, inConversation } = status;
  const explanation = useSheet();
  if (remaining === null) return null;
  return (
    <>
      <Tap onPress={explanation.open} hitSlop={space.l}>
        <Text variant="note" color={remaining === 0 ? 'caution' : 'inkMuted'}>
          {describe(remaining, inConversation)}
        </Text>
      </Tap>
      <Sheet {...explanation.props} title="Como as conversas contam">
        <Text>
          Mensagens com menos de 30 minutos entre uma e outra são uma conversa só, e nela cabem
          quantos registros você quiser.
        </Text>
        <Text color="inkMuted">
          {FREE_LIMIT} Contam as do app e as do WhatsApp. O formulário não tem limite.
        </Text>
      </Sheet>
    </>
  );
}
