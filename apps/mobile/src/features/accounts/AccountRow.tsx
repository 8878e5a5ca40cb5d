import type { Account } from '@foiquanto/contracts/accounts';
import type { ReactNode } from 'react';
import { Amount } from '../../ui/Amount.tsx';
import { Row } from '../../ui/Row.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { spokenMoney } from '../../ui/spoken.ts';
import { AccountActionsSheet } from './AccountActionsSheet.tsx';
import { accountOption } from './labels.ts';

export function AccountRow({ account }: { account: Account }): ReactNode {
  const sheet = useSheet();
  const { icon, note } = accountOption(account);
  const traits = [
    note,
    account.isDefault && 'Padrão',
    account.source === 'openFinance' && 'Conectada',
  ].filter(Boolean);
  return (
    <>
      <Row
        icon={icon}
        look={account.locked ? 'neutral' : 'brand'}
        title={account.name}
        note={traits.join(' · ')}
        value={<Amount cents={account.balanceCents} />}
        accessory={null}
        aria-label={[account.name, spokenMoney(account.balanceCents), ...traits].join(', ')}
        onPress={sheet.open}
      />
      <AccountActionsSheet {...sheet.props} account={account} />
    </>
  );
}
