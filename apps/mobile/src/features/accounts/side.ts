import { hasBothSides, type Side } from '@foiquanto/domain/accounts';
import { create } from 'zustand';
import { useUser } from '../../services/signed-in.ts';
import { useAccounts } from './queries.ts';

const useSideByUser = create<Partial<Record<string, Side>>>(() => ({}));

export function chooseSide(userId: string, side: Side): void {
  useSideByUser.setState({ [userId]: side });
}

export function useHasBothSides(): boolean {
  return hasBothSides(useAccounts().data ?? []);
}

/** One choice for every screen, so that their figures agree. */
export function useSide(): Side {
  const { id } = useUser();
  const chosen = useSideByUser((sides) => sides[id] ?? 'all');
  return useHasBothSides() ? chosen : 'all';
}
