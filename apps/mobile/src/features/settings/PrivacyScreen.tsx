import { privacyNoticeSchema } from '@foiquanto/contracts/privacy';
import { numericDate } from '@foiquanto/domain/day-labels';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Card } from '../../ui/Card.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useSessionApi } from '../session/session.ts';

export function PrivacyScreen(): ReactNode {
  const api = useSessionApi();
  // It is read before sign-up too, when there is no session's cache to keep it in.
  const [client] = useState(() => new QueryClient());
  const notice = useQuery(
    {
      queryKey: ['/privacy'],
      queryFn: () => api.get('/privacy', privacyNoticeSchema),
      retry: false,
      gcTime: 0,
    },
    client,
  );

  return (
    <Screen title="Aviso de privacidade">
      <QueryView query={notice}>
        {({ version, sections }) => (
          <>
            {sections.map(({ title, text }) => (
              <Section key={title} title={title}>
                <Card>
                  <Text>{text}</Text>
                </Card>
              </Section>
            ))}
            <Text variant="note">Atualizado em {numericDate(version)}.</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
