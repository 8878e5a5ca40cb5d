import {
  reportSummarySchema,
  type ReportFilter,
  type ReportSummary,
} from '@foiquanto/contracts/reports';
import { monthOf, monthPeriod } from '@foiquanto/domain/calendar';
import { countOf } from '@foiquanto/domain/text';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../services/queries.ts';
import { useToday } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { Headline } from '../../ui/Headline.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { AccountFilter } from '../accounts/AccountFilter.tsx';
import { useSide } from '../accounts/side.ts';
import { SideSegment } from '../accounts/SideSegment.tsx';
import { PeriodFilter } from '../transactions/PeriodFilter.tsx';
import { TotalsCard } from '../transactions/TotalsCard.tsx';
import { ExportRow } from './ExportRow.tsx';

export function ReportsScreen(): ReactNode {
  const today = useToday();
  const side = useSide();
  const [period, setPeriod] = useState(monthPeriod(monthOf(today)));
  const [accountId, setAccountId] = useState<string>();
  const filter: ReportFilter = accountId ? { ...period, accountId } : { ...period, side };
  const summary = useApiQuery('/reports/summary', reportSummarySchema, { query: filter });

  return (
    <Screen title="Relatórios">
      <Column gap="m">
        {accountId === undefined && <SideSegment />}
        <Inline wrap>
          <PeriodFilter value={period} onChange={setPeriod} />
          <AccountFilter value={accountId} onChange={setAccountId} />
        </Inline>
      </Column>
      <QueryView query={summary}>{(data) => <Report summary={data} filter={filter} />}</QueryView>
    </Screen>
  );
}

function describeContents({ transactionCount, scheduledCount }: ReportSummary): string {
  const contents = `O arquivo leva ${countOf(transactionCount, 'transação', 'transações')}`;
  if (scheduledCount === 0) return `${contents}.`;
  return `${contents}, ${countOf(scheduledCount, 'delas futura', 'delas futuras')} e ainda fora dos totais.`;
}

function Report({ summary, filter }: { summary: ReportSummary; filter: ReportFilter }): ReactNode {
  if (summary.transactionCount === 0) {
    return (
      <EmptyState
        icon="document-text"
        title="Nada para exportar"
        message="Não há transações aqui. Escolha outro período ou outra conta."
      />
    );
  }
  return (
    <>
      <Column gap="m">
        <Headline label="Resultado do período" cents={summary.incomeCents - summary.expenseCents} />
        <TotalsCard filter={filter} />
      </Column>
      <Section title="Exportar" footnote={describeContents(summary)}>
        <Group>
          <ExportRow format="xlsx" filter={filter} />
          <ExportRow format="pdf" filter={filter} />
        </Group>
      </Section>
    </>
  );
}
