import type { ReactNode } from 'react';
import { usePermission, type PermissionName } from '../services/permission.ts';
import { useServices } from '../services/services.ts';
import { useAction } from './action.ts';
import { Group } from './Group.tsx';
import type { IconName } from './Icon.tsx';
import { Row } from './Row.tsx';

interface PermissionRowProps {
  name: PermissionName;
  icon: IconName;
  title: string;
  reason: string;
}

/** Offers something optional that needs a permission, and goes away once that is granted. */
export function PermissionRow({ name, icon, title, reason }: PermissionRowProps): ReactNode {
  const services = useServices();
  const { data: permission, refetch } = usePermission(name);
  const allow = useAction(async () => {
    if (permission?.canAskAgain) await services[name].requestPermission();
    else await services.openSettings();
    await refetch();
  });

  if (!permission || permission.granted) return null;
  const note = permission.canAskAgain
    ? reason
    : `${reason} Toque para permitir nos ajustes do celular.`;
  return (
    <Group>
      <Row icon={icon} title={title} note={note} onPress={allow.run} />
    </Group>
  );
}
