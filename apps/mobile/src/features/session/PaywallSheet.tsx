import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { hidePaywall, usePaywall } from '../../ui/paywall.ts';
import { closeAllSheets } from '../../ui/sheets/open-sheets.ts';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { Tile } from '../../ui/Tile.tsx';
import { TrialButton } from './TrialButton.tsx';

function openBilling(): void {
  closeAllSheets();
  router.navigate('/billing');
}

export function PaywallSheet(): ReactNode {
  const { limit } = usePaywall();
  const mayTry = useUser().trialEndsAt === null;
  useEffect(() => hidePaywall, []);
  return (
    <Sheet visible={limit !== null} title="Foi Quanto Premium" onClose={hidePaywall}>
      <Inline gap="l">
        <Tile icon="lock-closed" look="brand" large />
        <Column grow gap="xs">
          <Text weight="600">{limit}</Text>
          <Text variant="note">
            {mayTry ? 'O teste não pede cartão e termina sozinho.' : 'Cancele quando quiser.'}
          </Text>
        </Column>
      </Inline>
      <Column gap="s">
        {mayTry ? (
          <TrialButton onStarted={hidePaywall} />
        ) : (
          <Button label="Assinar o Premium" onPress={openBilling} />
        )}
        <Button kind="secondary" label="Agora não" onPress={hidePaywall} />
      </Column>
    </Sheet>
  );
}
