import type { ReactNode } from 'react';
import { PremiumBadge } from './Notice.tsx';
import { showPaywall } from './paywall.ts';
import { Row } from './Row.tsx';

interface AddRowProps {
  title: string;
  note?: string;
  /** The plan's limit, in words, once it leaves no room for another. */
  limit?: string | null;
  onPress: () => void;
}

/** The row that ends a list and adds to it. */
export function AddRow({ limit, onPress, ...words }: AddRowProps): ReactNode {
  if (!limit) return <Row {...words} icon="add" onPress={onPress} />;
  return (
    <Row
      {...words}
      icon="add"
      value={<PremiumBadge />}
      accessory={null}
      onPress={() => showPaywall(limit)}
    />
  );
}
