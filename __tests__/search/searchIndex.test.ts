import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { searchRows } from '../../src/domain/search';
import { useSearchedRows } from '../../src/shared/hooks/useSearchedRows';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', ' '),
  maxLength: 5,
});

test('each of any series of queries returns the rows that hold all its words', () => {
  const getText = text => text;
  const property = fc.property(
    fc.array(textArbitrary),
    fc.array(textArbitrary),
    (texts, queries) => {
      for (const query of queries) {
        const expected = texts.filter(text =>
          query.split(' ').every(word => text.includes(word)),
        );
        expect(searchRows(texts, query, getText)).toEqual(expected);
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

describe('a long list', () => {
  const rows = Array.from({ length: 1000 }, (_, index) => ({
    name: `Row ${index}`,
  }));

  async function renderSearch() {
    const listTerms = jest.fn(row => [row.name]);
    const hook = await renderHook(
      query => useSearchedRows(rows, query, listTerms),
      { initialProps: '' },
    );
    return { ...hook, listTerms };
  }

  test('is indexed while the app is idle', async () => {
    const { listTerms } = await renderSearch();

    await act(() => jest.runAllTimersAsync());

    expect(listTerms).toHaveBeenCalledTimes(rows.length);
  });

  test('is searched whole before its index is built', async () => {
    const { result, rerender } = await renderSearch();

    await rerender('999');

    expect(result.current).toEqual([{ name: 'Row 999' }]);
  });

  test('is not indexed after its screen closes', async () => {
    const { listTerms, unmount } = await renderSearch();

    await unmount();
    await act(() => jest.runAllTimersAsync());

    expect(listTerms).not.toHaveBeenCalled();
  });
});
