import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface SheetContent {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// Sheets are drawn by one host and not as native modals: iOS refuses to present a modal, the
// photo picker or the browser while another modal is still open or closing.
export const useOpenSheets = create<{ sheets: ReadonlyMap<string, SheetContent> }>(() => ({
  sheets: new Map(),
}));

/** Opens a sheet over the others, or replaces the content of the open one with this id. */
export function showSheet(id: string, content: SheetContent): void {
  const { sheets } = useOpenSheets.getState();
  if (!sheets.has(id)) Keyboard.dismiss();
  useOpenSheets.setState({ sheets: new Map(sheets).set(id, content) });
}

export function hideSheet(id: string): void {
  const sheets = new Map(useOpenSheets.getState().sheets);
  if (sheets.delete(id)) useOpenSheets.setState({ sheets });
}

export function closeAllSheets(): void {
  for (const sheet of useOpenSheets.getState().sheets.values()) sheet.onClose();
}
