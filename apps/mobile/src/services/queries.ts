import { pageSchema } from '@foiquanto/contracts/common';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { withQuery, type Api, type Query } from './api.ts';
import { useApi } from './signed-in.ts';

const LARGEST_PAGE = 200;

interface QueryOptions {
  query?: Query;
  /** Keeps the last result on screen while the one for a changed path or query loads. */
  keepPrevious?: boolean;
}

export function useApiQuery<Body>(
  path: string,
  schema: z.ZodType<Body>,
  { query = {}, keepPrevious }: QueryOptions = {},
): UseQueryResult<Body> {
  const api = useApi();
  return useQuery({
    queryKey: [path, query],
    queryFn: () => api.get(withQuery(path, query), schema),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

async function fetchAll<Item>(
  api: Api,
  path: string,
  item: z.ZodType<Item>,
  query: Query,
): Promise<Item[]> {
  const page = await api.get(withQuery(path, { limit: LARGEST_PAGE, ...query }), pageSchema(item));
  if (page.nextCursor === null) return page.items;
  const rest = await fetchAll(api, path, item, { ...query, cursor: page.nextCursor });
  return [...page.items, ...rest];
}

/** Every item of a short list. */
export function useApiList<Item>(
  path: string,
  item: z.ZodType<Item>,
  query: Query = {},
): UseQueryResult<Item[]> {
  const api = useApi();
  return useQuery({
    queryKey: [path, query, 'all'],
    queryFn: () => fetchAll(api, path, item, query),
  });
}

/** The items of a long list that have been fetched so far; `fetchMore` adds a page. */
export function useApiPages<Item>(
  path: string,
  item: z.ZodType<Item>,
  query: Query = {},
): UseInfiniteQueryResult<Item[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [path, query, 'pages'],
    initialPageParam: '',
    queryFn: ({ pageParam }) =>
      api.get(withQuery(path, { ...query, cursor: pageParam || undefined }), pageSchema(item)),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** A list tells of its end once, and during a refetch `fetchNextPage` only waits for that. */
export async function fetchMore(pages: UseInfiniteQueryResult<unknown[]>): Promise<void> {
  let latest = pages;
  while (latest.hasNextPage && latest.data?.length === pages.data?.length) {
    latest = await pages.fetchNextPage({ cancelRefetch: false });
    if (latest.isError) return;
  }
}
