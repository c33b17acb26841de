import { act, renderHook } from '@testing-library/react-native';
import { useReadMore } from './useReadMore';

/** The list's end is reached during a refresh. `settle` ends the refresh. */
function reachEndWhileRefreshing() {
  const fetchNextPage = jest.fn();
  const query = {
    currentData: { pages: [1] },
    hasNextPage: true,
    isFetching: true,
    isError: false,
    fetchNextPage,
  };
  const { result, rerender } = renderHook(useReadMore, { initialProps: query });
  act(result.current);
  fetchNextPage.mockClear();
  return {
    fetchNextPage,
    settle: (changes) => rerender({ ...query, isFetching: false, ...changes }),
  };
}

test.each([
  ['again once the refresh ends', {}, 1],
  ['no more once it has come', { currentData: { pages: [1, 2] } }, 0],
  ['no more while calls fail', { isError: true }, 0],
])('a page that was wanted during a refresh is asked for %s', (_name, changes, times) => {
  const { fetchNextPage, settle } = reachEndWhileRefreshing();

  settle(changes);

  expect(fetchNextPage).toHaveBeenCalledTimes(times);
});
