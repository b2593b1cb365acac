import { foldText, searchRows } from '../../src/domain/search';

const NAMES = ['Nora Whitfield', 'Nora Reed', 'Noah White'];

test('a longer query narrows the matches', () => {
  searchRows(NAMES, 'no', foldText);

  expect(searchRows(NAMES, 'nora wh', foldText)).toEqual(['Nora Whitfield']);
});

test('a shorter query widens the matches again', () => {
  searchRows(NAMES, 'nora', foldText);

  expect(searchRows(NAMES, 'no', foldText)).toEqual(NAMES);
});

test('a search of other text ignores the latest matches', () => {
  searchRows(NAMES, 'nora', foldText);

  expect(searchRows(NAMES, 'nora', () => 'nora')).toEqual(NAMES);
});
