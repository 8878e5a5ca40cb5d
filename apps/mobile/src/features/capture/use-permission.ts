import { useEffect, useState } from 'react';
import type { Permission } from '../../services/media.ts';
import { onForeground } from '../../services/signed-in.ts';
import { showFailure } from '../../ui/action.ts';

type Answer = 'pending' | 'granted' | 'denied';

/** Asks once, and looks again whenever the user comes back, perhaps from the phone's settings. */
export function usePermission(permission: Permission): Answer {
  const [answer, setAnswer] = useState<Answer>('pending');

  useEffect(() => {
    function follow(reply: Promise<{ granted: boolean }>): void {
      reply.then(({ granted }) => setAnswer(granted ? 'granted' : 'denied'), showFailure);
    }
    follow(permission.request());
    return onForeground(() => follow(permission.check()));
  }, [permission]);

  return answer;
}
