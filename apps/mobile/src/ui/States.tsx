import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError, messageOf } from '../services/api-error.ts';
import { useServices } from '../services/services.ts';
import { Button, type ButtonProps } from './Button.tsx';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';
import { radius, size, space, useColors } from './theme.ts';
import { Tile, type Emblem } from './Tile.tsx';

interface EmptyStateProps extends Emblem {
  title: string;
  message: string;
  action?: ButtonProps;
  link?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function EmptyState({
  icon,
  look = 'brand',
  title,
  message,
  action,
  link,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="l" style={styles.state}>
      <Tile icon={icon} look={look} large />
      <Column gap="xs">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="inkMuted" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="xs">
        {action && <Button {...action} />}
        {link && <Button {...link} kind="link" />}
      </Column>
    </Column>
  );
}

export function OfflineState(props: Pick<EmptyStateProps, 'action' | 'link'>): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline"
      look="caution"
      title="Precisa de conexão"
      message="Confira sua internet para continuar."
      {...props}
    />
  );
}

interface FailureStateProps {
  error: unknown;
  onRetry: () => void;
}

export function FailureState({ error, onRetry }: FailureStateProps): ReactNode {
  const retry = { label: 'Tentar de novo', kind: 'secondary', onPress: onRetry } as const;
  if (error instanceof ApiError && error.code === 'unreachable') {
    return <OfflineState action={retry} />;
  }
  return (
    <EmptyState
      icon="alert-circle"
      look="danger"
      title="Não deu para carregar"
      message={messageOf(error)}
      action={retry}
    />
  );
}

interface DeniedStateProps extends Pick<EmptyStateProps, 'icon' | 'title' | 'message'> {
  onType: () => void;
}

/** A permission was refused: why it is needed, the way to allow it, and the way to do without. */
export function DeniedState({ onType, ...reason }: DeniedStateProps): ReactNode {
  const { openSettings } = useServices();
  return (
    <EmptyState
      {...reason}
      look="caution"
      action={{ label: 'Abrir ajustes', onPress: () => void openSettings() }}
      link={{ label: 'Digitar', onPress: onType }}
    />
  );
}

export function UnavailableState(props: Omit<EmptyStateProps, 'title' | 'look'>): ReactNode {
  return <EmptyState look="neutral" title="Indisponível no momento" {...props} />;
}

/** Shows its children only once a wait is long enough to notice, so quick ones never flash. */
export function AfterAMoment({ children }: { children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), 300);
    return () => clearTimeout(timer);
  }, []);
  return due ? children : null;
}

export function LoadingState(): ReactNode {
  const block = { borderRadius: radius.card, backgroundColor: useColors().well };
  return (
    <AfterAMoment>
      <Column gap="l" accessible aria-label="Carregando" aria-busy>
        <View style={[block, { height: 2 * size.row }]} />
        <View style={[block, { height: 3 * size.row }]} />
      </Column>
    </AfterAMoment>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xxl,
    paddingHorizontal: space.s,
  },
});
