import { act, renderHook } from '@testing-library/react-native';

import { useSearch } from './use-search';

let now = 0;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => now);
});

/** Each page takes a whole frame. */
const slowSearch = (...pages) =>
  function* () {
    for (const page of pages) {
      now += 16;
      yield page;
    }
    return pages.flat().length;
  };

const finishSlices = () => act(() => jest.advanceTimersByTime(100));

it('shows the first rows at once, and no count until it has read everything', () => {
  const { result } = renderHook(useSearch, {
    initialProps: slowSearch(['a'], [], ['b']),
  });
  expect(result.current).toEqual({ rows: ['a'], total: undefined });
  finishSlices();
  expect(result.current).toEqual({ rows: ['a', 'b'], total: 2 });
});

it('drops a search that a newer one has replaced', () => {
  const { result, rerender } = renderHook(useSearch, {
    initialProps: slowSearch(['a'], ['b'], ['c'], ['d']),
  });
  rerender(slowSearch(['x']));
  finishSlices();
  expect(result.current).toEqual({ rows: ['x'], total: 1 });
  rerender(null);
  expect(result.current).toBeNull();
});
