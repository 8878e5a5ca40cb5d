import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

const DRAFT_KEY = ['chat', 'draft'];

/** What is in the composer. It is put away when the screen closes, and is there on the way back. */
export function useDraft(): [string, (draft: string) => void] {
  const client = useQueryClient();
  const [draft, setDraft] = useState(() => client.getQueryData<string>(DRAFT_KEY) ?? '');
  const putAway = useEffectEvent(() => void client.setQueryData(DRAFT_KEY, draft));
  useEffect(() => () => putAway(), []);
  return [draft, setDraft];
}
