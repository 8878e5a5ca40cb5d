import { useEffect, type ReactNode } from 'react';
import { Column } from '../Layout.tsx';
import { closeAllSheets, useOpenSheets } from './open-sheets.ts';
import { SheetFrame } from './SheetFrame.tsx';

/** Draws the open sheets over its children, which screen readers then skip. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const { sheets } = useOpenSheets();
  useEffect(() => closeAllSheets, []);
  return (
    <Column grow>
      <Column grow collapsable={false} aria-hidden={sheets.size > 0}>
        {children}
      </Column>
      {[...sheets].map(([id, content], index) => (
        <SheetFrame key={id} {...content} onTop={index === sheets.size - 1} />
      ))}
    </Column>
  );
}
