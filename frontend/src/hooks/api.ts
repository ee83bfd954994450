import {
  type Api,
  ApiError,
  type CallOptions,
  MAX_TABLE_ROWS,
  type Page,
  type PageQuery,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  routes,
} from '@batente/domain';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { usePersonRuntime } from '../runtime/contexts';
import { writeOnce } from './double-tap';
import { useMessages } from './messages';
import { useResending } from './resending';

export type Query<Name extends RouteName> = UseQueryResult<RouteOutput<Name>>;
export type Mutation<Name extends RouteName> = UseMutationResult<
  RouteOutput<Name>,
  Error,
  RouteInput<Name> & CallOptions
>;

/** What `QueryView` and `ListPage` need to know about a read. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): unknown;
}

export interface List<Item> extends Loadable<Item[]> {
  /** Present while another page follows. */
  loadMore?: () => void;
  /** How many items all its pages have, where the route says. */
  total?: number;
  /** Fetches every page, for a selection or an export. */
  readAll?: () => Promise<Item[]>;
}

type PagedRoute = { [Name in RouteName]: RouteOutput<Name> extends Page<unknown> ? Name : never }[RouteName];
type ItemOf<Name extends RouteName> = RouteOutput<Name> extends Page<infer Item> ? Item : never;

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
}

export function callRoute<Name extends RouteName>(
  api: Api,
  name: Name,
  input: RouteInput<Name>,
  options?: CallOptions,
): Promise<RouteOutput<Name>> {
  return api[name](input, options);
}

/** Reads a route. Answers other than files are kept on the device for when the server cannot be reached. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: ReadOptions,
): Query<Name> {
  const { api } = usePersonRuntime();
  const route = routes[name];
  const isFile = 'response' in route && (route.response as unknown) === 'file';
  return useQuery({
    queryKey: [name, input],
    queryFn: ({ signal }) => callRoute(api, name, input, { signal }),
    ...(isFile ? { staleTime: 'static', gcTime: 60_000 } : { meta: { keepOffline: true } }),
    ...options,
  });
}

function readPage<Name extends PagedRoute>(
  api: Api,
  name: Name,
  input: RouteInput<Name>,
  position: Partial<PageQuery>,
  signal?: AbortSignal,
): Promise<Page<ItemOf<Name>>> {
  const query = { ...(input as { query?: object }).query, ...position };
  const page: Promise<unknown> = callRoute(api, name, { ...input, query }, { signal });
  return page as Promise<Page<ItemOf<Name>>>;
}

/** Reads a whole list, and keeps none of it on the device. */
export async function readAllPages<Name extends PagedRoute>(
  api: Api,
  name: Name,
  input: RouteInput<Name>,
): Promise<ItemOf<Name>[]> {
  const all: ItemOf<Name>[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(api, name, input, { cursor, limit: 500 });
    all.push(...page.items);
    if ((page.total ?? all.length) > MAX_TABLE_ROWS) throw new ApiError('list_too_long');
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return all;
}

/** Reads a list page by page. While a new search loads, the last one's items stay. */
export function useApiList<Name extends PagedRoute>(
  name: Name,
  input: RouteInput<Name>,
  options?: ReadOptions,
): List<ItemOf<Name>> {
  const { api } = usePersonRuntime();
  const { data, error, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) => readPage(api, name, input, { cursor }, signal),
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { keepOffline: true },
    ...options,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined;
  return {
    data: items,
    error,
    isFetching,
    refetch,
    loadMore,
    readAll: () => readAllPages(api, name, input),
    total: data?.pages[0]?.total,
  };
}

/** One item of a list that is read whole. */
export function itemOf<Item extends { id: string }>(list: Loadable<Item[]>, id: string): Loadable<Item> {
  const data = list.data?.find((item) => item.id === id);
  // An item that was just added is not missing while the list that holds it is still on its way.
  const isMissing = list.data && !data && !list.isFetching;
  return { ...list, data, error: list.error ?? (isMissing ? new ApiError('not_found') : null) };
}

/** Holds cached data back until it has been refreshed, so that a form does not save old values over new ones. */
export function useFreshOnOpening<Data>({
  data,
  error,
  isFetching,
  refetch,
}: Loadable<Data>): Loadable<Data> {
  const [refreshed, setRefreshed] = useState(false);
  if (!refreshed && !isFetching) setRefreshed(true);
  return { data: refreshed ? data : undefined, error, isFetching, refetch };
}

interface WriteOptions {
  /** The reads that the change outdates. All of them, unless a frequent write names fewer. */
  refreshes?: RouteName[];
  /** For a caller that shows every failure itself. */
  silent?: boolean;
  /** The Idempotency-Key of a form that was kept through a restart. */
  firstKey?: string;
}

/** Writes through a route. A failure shows a toast, unless it is bad input that a form shows beside its field. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  { refreshes, silent, firstKey }: WriteOptions = {},
): Mutation<Name> {
  const { api, queries } = usePersonRuntime();
  const { showError } = useMessages();
  const send = useResending(firstKey);
  const refresh = (): void =>
    void queries.invalidateQueries({
      predicate: ({ queryKey }) => refreshes?.includes(queryKey[0] as RouteName) ?? true,
    });

  return useMutation({
    mutationFn: (input) =>
      writeOnce(api, hashKey([name, input]), () =>
        send(name, (input as { params?: object }).params, (options) => callRoute(api, name, input, options)),
      ),
    onSuccess: refresh,
    onError(error) {
      const { status, fields } = error instanceof ApiError ? error : { status: 0, fields: undefined };
      // A conflict means that what is on screen is out of date.
      if (status === 409) refresh();
      if (!silent && !(status === 400 && fields)) showError(error);
    },
  });
}
