import type { ReactNode } from 'react';
import { useSignedIn } from '../../services/signed-in.ts';
import { Button } from '../../ui/Button.tsx';
import { FormError } from '../../ui/forms/Errors.tsx';
import { useSubmit } from '../../ui/forms/form.ts';
import { toNewAccount, useAccountForm } from '../accounts/account-form.ts';
import { AccountFields } from '../accounts/AccountFields.tsx';
import { useSession } from '../session/session.ts';
import { Step } from './Step.tsx';

export function AccountStep({ onBack }: { onBack: () => void }): ReactNode {
  const { api, user } = useSignedIn();
  const { updateUser } = useSession();
  const form = useAccountForm();
  const save = useSubmit(form, async (values) => {
    await api.post('/accounts', toNewAccount(values));
    await updateUser({ ...user, hasAccount: true });
  });
  return (
    <Step
      number={3}
      question="Qual conta você mais usa?"
      reason="Seus gastos entram nela. Depois dá para incluir outras contas e cartões."
      onBack={onBack}
      buttons={
        <>
          <FormError control={form.control} />
          <Button label="Salvar conta" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <AccountFields control={form.control} />
    </Step>
  );
}
