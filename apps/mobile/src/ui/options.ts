import type { Emblem } from './Tile.tsx';

export interface Option<Value> extends Partial<Emblem> {
  value: Value;
  label: string;
  note?: string;
}
