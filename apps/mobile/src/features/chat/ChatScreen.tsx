import { chatMessageInputSchema } from '@foiquanto/contracts/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOnline } from '../../services/online.ts';
import { Notice } from '../../ui/Notice.tsx';
import { ListScreen } from '../../ui/Screen.tsx';
import { toast } from '../../ui/toast.tsx';
import { Composer } from './Composer.tsx';
import { useDraft } from './draft.ts';
import { useOutbox } from './outbox.ts';
import { useChatStatus } from './queries.ts';
import { RemainingConversations } from './RemainingConversations.tsx';
import { ThreadList } from './ThreadList.tsx';

function openForm(): void {
  router.navigate('/transaction/new');
}

function NeedsConnection(): ReactNode {
  if (useOnline()) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline"
      message="Precisa de conexão"
      link={{ label: 'Anotar pelo formulário', onPress: openForm }}
    />
  );
}

export function ChatScreen(): ReactNode {
  const status = useChatStatus();
  const outbox = useOutbox();
  const [draft, setDraft] = useDraft();

  function sendDraft(): void {
    const { data, error } = chatMessageInputSchema.safeParse({ text: draft });
    if (error) return error.issues.forEach(({ message }) => toast(message));
    outbox.send(data.text);
    setDraft('');
  }

  return (
    <ListScreen
      title="Conversa"
      note={status && <RemainingConversations status={status} />}
      action={{ label: 'Formulário', icon: 'create-outline', onPress: openForm }}
      footer={
        <>
          <NeedsConnection />
          <Composer draft={draft} onChange={setDraft} onSend={sendDraft} />
        </>
      }
    >
      <ThreadList outbox={outbox} quickReplies={status?.quickReplies ?? []} onExample={setDraft} />
    </ListScreen>
  );
}
