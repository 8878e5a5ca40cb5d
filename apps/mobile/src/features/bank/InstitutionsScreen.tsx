import { institutionSchema, type Institution } from '@foiquanto/contracts/bank';
import { fold } from '@foiquanto/domain/text';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOnline } from '../../services/online.ts';
import { useApiList } from '../../services/queries.ts';
import { useAction } from '../../ui/action.ts';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { EmptyState, LoadingState, OfflineState } from '../../ui/States.tsx';
import { useBankActions } from './actions.ts';

export function InstitutionsScreen(): ReactNode {
  const institutions = useApiList('/institutions', institutionSchema);
  const online = useOnline();
  return (
    <Screen title="Conectar banco">
      {online ? (
        <QueryView query={institutions}>{(all) => <InstitutionList all={all} />}</QueryView>
      ) : (
        <OfflineState />
      )}
    </Screen>
  );
}

function InstitutionList({ all }: { all: Institution[] }): ReactNode {
  const { control } = useForm({ defaultValues: { search: '' } });
  const search = fold(useWatch({ control, name: 'search' }).trim());
  const matches = all.filter(({ name }) => fold(name).includes(search));
  const connect = useAction(useBankActions().connect);

  if (connect.busy) return <LoadingState />;
  return (
    <>
      <Group>
        <TextField
          control={control}
          name="search"
          label="Buscar"
          placeholder="Banco ou corretora"
          icon="search"
          autoCorrect={false}
        />
      </Group>
      {matches.length === 0 ? (
        <EmptyState
          icon="search"
          title="Nenhum banco com esse nome"
          message="Confira a grafia ou tente só uma parte do nome."
        />
      ) : (
        <Section footnote="Você autoriza no próprio banco, pelo Open Finance. O Foi Quanto só lê saldos e transações: não vê sua senha nem movimenta seu dinheiro.">
          <Group>
            {matches.map(({ id, name }) => (
              <Row
                key={id}
                icon="business"
                look="brand"
                title={name}
                onPress={() => connect.run(id)}
              />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}
