import type { Category } from '@foiquanto/contracts/categories';
import type { Option } from '../../ui/options.ts';
import { categoryEmblem } from '../../ui/Tile.tsx';

export function categoryOption({ id, name, look }: Category): Option<string> {
  return { value: id, label: name, ...categoryEmblem(look) };
}
