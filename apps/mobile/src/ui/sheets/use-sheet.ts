import { useState } from 'react';

interface SheetState {
  open: () => void;
  /** To spread into the sheet. */
  props: { visible: boolean; onClose: () => void };
}

export function useSheet(): SheetState {
  const [visible, setVisible] = useState(false);
  return { open: () => setVisible(true), props: { visible, onClose: () => setVisible(false) } };
}
