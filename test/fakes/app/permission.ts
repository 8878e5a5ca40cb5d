import type { NeedsPermission } from '@foiquanto/mobile/services/permission';

/** Not asked for yet, and granted when it is, unless denied first. */
export function createFakePermission(): NeedsPermission & { deny: () => void } {
  let status = { granted: false, canAskAgain: true };
  return {
    getPermission: async () => status,
    async requestPermission() {
      status = { ...status, granted: status.canAskAgain };
      return status;
    },
    deny() {
      status = { granted: false, canAskAgain: false };
    },
  };
}
