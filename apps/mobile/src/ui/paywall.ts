import { create } from 'zustand';

export const usePaywall = create<{ limit: string | null }>(() => ({ limit: null }));

/** Opens the one paywall sheet, naming the limit: "O plano grátis tem até 3 contas." */
export function showPaywall(limit: string): void {
  usePaywall.setState({ limit });
}

export function hidePaywall(): void {
  usePaywall.setState({ limit: null });
}
