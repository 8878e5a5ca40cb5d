import type { Account } from '@foiquanto/contracts/accounts';
import type { ReactNode } from 'react';
import { Amount } from '../../ui/Amount.tsx';
import { Row } from '../../ui/Row.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { spokenMoney } from '../../ui/spoken.ts';
import { AccountActionsSheet } from './AccountActionsSheet.tsx';
import { KIND_LABELS, TYPE_LABELS } from './labels.ts';

function traitsOf({ locked, kind, isDefault, source }: Account): string[] {
  if (locked) return ['Somente leitura'];
  return [
    kind !== 'personal' && KIND_LABELS[kind].label,
    isDefault && 'Padrão',
    source === 'openFinance' && 'Conectada',
  ].filter((trait) => trait !== false);
}

export function AccountRow({ account }: { account: Account }): ReactNode {
  const sheet = useSheet();
  const { label: type, icon } = TYPE_LABELS[account.type];
  const traits = traitsOf(account);
  // The tile shows the type too, so that word gives way when the line is full.
  const shown = traits.length > 1 || account.locked ? traits : [type, ...traits];
  return (
    <>
      <Row
        icon={account.locked ? 'lock-closed' : icon}
        look={account.locked ? 'neutral' : 'brand'}
        title={account.name}
        note={shown.join(' · ')}
        value={<Amount cents={account.balanceCents} />}
        accessory={null}
        aria-label={[account.name, spokenMoney(account.balanceCents), type, ...traits].join(', ')}
        onPress={sheet.open}
      />
      <AccountActionsSheet {...sheet.props} account={account} />
    </>
  );
}
