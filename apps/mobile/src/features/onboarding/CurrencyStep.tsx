import { formatMoney } from '@foiquanto/domain/money';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Row.tsx';
import { useSignOut } from '../session/session.ts';
import { Step } from './Step.tsx';

export function CurrencyStep({ onNext }: { onNext: () => void }): ReactNode {
  const signOut = useSignOut();
  return (
    <Step
      number={1}
      question="Vamos começar?"
      reason="Leva um minuto. Por aqui, todos os valores são em reais."
      buttons={
        <>
          <Button label="Continuar" onPress={onNext} />
          <Button label="Usar outro e-mail" kind="link" onPress={() => void signOut()} />
        </>
      }
    >
      <Group>
        <Row
          icon="cash"
          look="gain"
          title="Real brasileiro"
          note={`BRL · ${formatMoney(123_456)}`}
          accessory={<Icon name="checkmark-circle" size={24} color="brandText" />}
        />
      </Group>
    </Step>
  );
}
