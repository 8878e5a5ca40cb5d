import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import type { Option } from '../../ui/options.ts';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';

const ANY: Option<undefined> = { value: undefined, label: 'Todas', icon: 'apps' };

export interface FilterProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

interface FilterChipProps<Value> extends FilterProps<Value> {
  title: string;
  options: Option<Value>[];
}

export function FilterChip<Value>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const sheet = useSheet();
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? title}
        spokenLabel={`${title}: ${(chosen ?? ANY).label}`}
        chosen={value !== undefined}
        opens={value !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={[ANY, ...options]}
        value={value}
        onPick={onChange}
      />
    </>
  );
}
