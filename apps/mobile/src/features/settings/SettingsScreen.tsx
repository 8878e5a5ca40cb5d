import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { NoticeSettings } from './NoticeSettings.tsx';
import { PrivacySettings } from './PrivacySettings.tsx';
import { SignInSettings } from './SignInSettings.tsx';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Ajustes">
      <NoticeSettings />
      <SignInSettings />
      <Section title="Ajuda">
        <Group>
          <Row
            icon="help-buoy"
            title="Falar com o suporte"
            onPress={() => router.navigate('/settings/support')}
          />
        </Group>
      </Section>
      <PrivacySettings />
    </Screen>
  );
}
