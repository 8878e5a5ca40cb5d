import { useId, useLayoutEffect, type ReactNode } from 'react';
import { hideSheet, showSheet, type SheetContent } from './open-sheets.ts';

export interface SheetProps extends SheetContent {
  visible: boolean;
}

/** Its children are drawn above the navigator, so they see no context of the screen's own. */
export function Sheet({ visible, title, onClose, children }: SheetProps): ReactNode {
  const id = useId();

  useLayoutEffect(() => {
    if (visible) showSheet(id, { title, onClose, children });
    else hideSheet(id);
  }, [id, visible, title, onClose, children]);

  useLayoutEffect(() => () => hideSheet(id), [id]);

  return null;
}
