import type { ReactNode } from 'react';
import { PermissionRow } from '../../ui/PermissionRow.tsx';

export function NotificationPermission(): ReactNode {
  return (
    <PermissionRow
      name="notifications"
      icon="notifications"
      title="Ativar notificações"
      reason="Sem elas, o celular não avisa de alertas, resumos e compromissos."
    />
  );
}
