import type { Dashboard } from '@foiquanto/contracts/dashboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Amount } from '../../ui/Amount.tsx';
import { Group } from '../../ui/Group.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { spokenMoney } from '../../ui/spoken.ts';
import { categoryEmblem } from '../../ui/Tile.tsx';
import { listHref } from '../transactions/list-filter.ts';

const SEE_ALL = { label: 'Ver extrato', onPress: (): void => router.navigate(listHref({})) };

export function TopCategories({ totals }: { totals: Dashboard['topCategories'] }): ReactNode {
  const [largest] = totals;
  if (!largest) return null;
  return (
    <Section title="Para onde foi" link={SEE_ALL}>
      <Group>
        {totals.map(({ category, amountCents }, index) => (
          <Row
            key={category.id}
            {...categoryEmblem(category.look)}
            title={category.name}
            value={<Amount cents={amountCents} />}
            accessory={null}
            aria-label={`${category.name}, ${spokenMoney(amountCents)}, ${index + 1}º maior gasto do mês`}
            onPress={() => router.navigate(listHref({ categoryId: category.id }))}
          >
            <View aria-hidden>
              <ProgressBar
                thin
                look={category.look}
                share={amountCents / largest.amountCents}
                label={category.name}
              />
            </View>
          </Row>
        ))}
      </Group>
    </Section>
  );
}
