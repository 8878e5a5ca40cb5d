import type { QueryClient } from '@tanstack/react-query';

/** Refetches what is on screen. However many calls come meanwhile, they cost one more round. */
export function createRefresh(client: QueryClient): () => Promise<void> {
  let running: Promise<void> | null = null;
  let outdated = false;

  async function refetchUntilCurrent(): Promise<void> {
    while (outdated) {
      // A request already under way may have been answered before the change.
      outdated = client.isFetching({ type: 'active' }) > 0;
      await client.invalidateQueries(undefined, { cancelRefetch: false });
    }
    running = null;
  }

  return () => {
    outdated = true;
    running ??= refetchUntilCurrent();
    return running;
  };
}
