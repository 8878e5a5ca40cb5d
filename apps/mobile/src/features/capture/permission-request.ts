import { useEffect, useState } from 'react';
import type { NeedsPermission } from '../../services/permission.ts';
import { onForeground } from '../../services/signed-in.ts';
import { showFailure } from '../../ui/action.ts';

type Answer = 'pending' | 'granted' | 'denied';

/** Asks once, and looks again whenever the user comes back, perhaps from the phone's settings. */
export function usePermissionRequest(device: NeedsPermission): Answer {
  const [answer, setAnswer] = useState<Answer>('pending');

  useEffect(() => {
    function follow(reply: Promise<{ granted: boolean }>): void {
      reply.then(({ granted }) => setAnswer(granted ? 'granted' : 'denied'), showFailure);
    }
    follow(device.requestPermission());
    return onForeground(() => follow(device.getPermission()));
  }, [device]);

  return answer;
}
