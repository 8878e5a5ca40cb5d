import {
  monthOf,
  monthPeriod,
  shiftMonth,
  type Day,
  type Period,
} from '@foiquanto/domain/calendar';
import { monthLabel, numericDate } from '@foiquanto/domain/day-labels';
import { capitalize } from '@foiquanto/domain/text';
import type { ReactNode } from 'react';
import { useToday } from '../../services/signed-in.ts';
import { Chip } from '../../ui/Chip.tsx';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { ALL_TIME } from './list-filter.ts';
import { RangeForm } from './RangeForm.tsx';

const MONTHS_OFFERED = 14;
const BY_DATES = 'Escolher datas';

interface NamedPeriod extends Period {
  label: string;
}

/** From next month backwards, since instalments lie ahead. */
function recentMonths(today: Day): NamedPeriod[] {
  return Array.from({ length: MONTHS_OFFERED }, (_, back) => {
    const month = shiftMonth(monthOf(today), 1 - back);
    return { ...monthPeriod(month), label: capitalize(monthLabel(month, today)) };
  });
}

interface PeriodFilterProps {
  value: Period;
  onChange: (period: Period) => void;
  offersAllTime?: boolean;
}

export function PeriodFilter({ value, onChange, offersAllTime }: PeriodFilterProps): ReactNode {
  const listSheet = useSheet();
  const rangeSheet = useSheet();
  const months = recentMonths(useToday());
  const periods = offersAllTime ? [{ ...ALL_TIME, label: 'Todo o período' }, ...months] : months;
  const chosen = periods.find(({ from, to }) => from === value.from && to === value.to);
  const shown = chosen?.label ?? `${numericDate(value.from)} a ${numericDate(value.to)}`;
  const labels = [BY_DATES, ...periods.map((period) => period.label)];

  function pick(label: string): void {
    const period = periods.find((named) => named.label === label);
    if (period) onChange({ from: period.from, to: period.to });
    else rangeSheet.open();
  }

  function pickRange(period: Period): void {
    rangeSheet.props.onClose();
    onChange(period);
  }

  return (
    <>
      <Chip label={shown} spokenLabel={`Período: ${shown}`} chosen opens onPress={listSheet.open} />
      <OptionSheet
        {...listSheet.props}
        title="Período"
        options={labels.map((label) => ({ value: label, label }))}
        value={chosen?.label ?? BY_DATES}
        onPick={pick}
      />
      <Sheet {...rangeSheet.props} title={BY_DATES}>
        <RangeForm initial={chosen ? undefined : value} onPick={pickRange} />
      </Sheet>
    </>
  );
}
