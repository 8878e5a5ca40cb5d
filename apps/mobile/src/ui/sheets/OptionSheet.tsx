import type { ReactNode } from 'react';
import { Group } from '../Group.tsx';
import { haptics } from '../haptics.ts';
import { Icon } from '../Icon.tsx';
import type { Option } from '../options.ts';
import { Row } from '../Row.tsx';
import { Sheet, type SheetProps } from './Sheet.tsx';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  value?: Value;
  onPick: (value: Value) => void;
  /** More rows, after the options. */
  children?: ReactNode;
}

/** One choice from a list. Picking closes it. */
export function OptionSheet<Value>({
  options,
  value: chosen,
  onPick,
  children,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  function pick(value: Value): void {
    haptics.select();
    sheet.onClose();
    onPick(value);
  }

  return (
    <Sheet {...sheet}>
      <Group>
        {options.map(({ value, label, ...row }) => (
          <Row
            key={String(value)}
            {...row}
            title={label}
            role="radio"
            aria-checked={value === chosen}
            accessory={value === chosen ? <Icon name="checkmark" color="brandText" /> : null}
            onPress={() => pick(value)}
          />
        ))}
        {children}
      </Group>
    </Sheet>
  );
}
