import type { Side } from '@foiquanto/domain/accounts';
import type { ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import type { Option } from '../../ui/options.ts';
import { Segments } from '../../ui/Segments.tsx';
import { chooseSide, useHasBothSides, useSide } from './side.ts';

const OPTIONS: Option<Side>[] = [
  { value: 'all', label: 'Tudo' },
  { value: 'personal', label: 'Pessoal' },
  { value: 'business', label: 'Empresa' },
];

export function SideSegment(): ReactNode {
  const { id } = useUser();
  const side = useSide();
  if (!useHasBothSides()) return null;
  return (
    <Segments
      label="Contas mostradas"
      options={OPTIONS}
      value={side}
      onChange={(picked) => chooseSide(id, picked)}
    />
  );
}
