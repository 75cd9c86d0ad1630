// A paged list that the phone does not store. It loads again whenever the connection returns.
import {useInfiniteQuery} from '@tanstack/react-query';
import useSession from './useSession';
import useSyncStatus from './useSyncStatus';

const selectItems = data => data.pages.flatMap(page => page.items);

/** `items` is undefined until the first page has loaded. Pass the result to <ServerListState>. */
const useServerList = (path, {pageSize, refetchInterval}) => {
  const {request} = useSession();
  const {isOnline} = useSyncStatus();
  const query = useInfiniteQuery({
    queryKey: [path],
    async queryFn({pageParam, signal}) {
      const {data} = await request({
        path,
        query: {limit: pageSize, after: pageParam},
        signal,
      });
      return data;
    },
    initialPageParam: null,
    getNextPageParam: page => page.next,
    select: selectItems,
    enabled: isOnline,
    refetchInterval,
    gcTime: 0,
  });

  return {
    items: query.data,
    error: query.isFetching ? null : query.error,
    isOnline,
    isLoadingMore: query.isFetchingNextPage,
    reload: () => query.refetch(),
    loadMore() {
      if (isOnline && query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
};

export default useServerList;
