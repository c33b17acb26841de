import { useEffect, useState } from 'react';

interface PagedQuery {
  currentData?: { pages: unknown[] };
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Asks for a list's next page, if it has one. A query ignores that while it refreshes, and a list
 * reports its end only once, so the wish is kept until the page has come.
 */
export function useReadMore(query: PagedQuery): (() => void) | undefined {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pageCount = query.currentData?.pages.length ?? 0;
  const [wantedCount, setWantedCount] = useState(0);

  const mustAskAgain = hasNextPage && pageCount < wantedCount && !isFetching && !isError;
  useEffect(() => {
    if (mustAskAgain) fetchNextPage();
  }, [mustAskAgain, fetchNextPage]);

  if (!hasNextPage) return undefined;
  return () => {
    setWantedCount(pageCount + 1);
    fetchNextPage();
  };
}
