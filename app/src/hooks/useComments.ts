import type { PointComment } from '@bjnav/core/api';
import { commentsApi } from '@/services/api/comments';

interface Comments {
  /** Undefined until the first page has come. */
  comments: PointComment[] | undefined;
  error: unknown;
  busy: boolean;
  retry: () => void;
  /** Null on the last page. */
  loadMore: (() => void) | null;
}

export function useComments(pointId: string): Comments {
  const query = commentsApi.endpoints.comments.useInfiniteQuery(pointId, { refetchOnMountOrArgChange: true });
  const loadMore = (): void => void query.fetchNextPage();
  return {
    comments: query.currentData?.pages.flatMap((page) => page.comments),
    error: query.isFetching ? undefined : query.error,
    busy: query.isFetching,
    retry: query.isFetchNextPageError ? loadMore : () => void query.refetch(),
    loadMore: query.hasNextPage ? loadMore : null,
  };
}
