import { fireEvent, screen } from '@testing-library/react-native';
import { buildRow } from '../support';
import { fillField, pressButton } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

test('deleting a record from its edited form does not ask to discard the edits', async () => {
  const expense = buildRow('expenses');
  const { server } = await renderApp({ rows: { expenses: [expense] } });
  await navigateTo('ExpenseForm', { expenseId: expense.id });
  await fillField('Amount before tax', '420');

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(server.database.listRows('expenses')).toEqual([]);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('a blank stock field does not block saving an item that is no longer stocked', async () => {
  const item = buildRow('items');
  const { server } = await renderApp({ rows: { items: [item] } });
  await navigateTo('ItemForm', { itemId: item.id });
  await fillField('Reorder level', '');

  await runAndFlush(() =>
    fireEvent.press(
      screen.getByText('Kept in stock', { includeHiddenElements: true }),
    ),
  );
  await pressButton('Save');

  expect(server.database.listRows('items')).toMatchObject([
    { is_stocked: false },
  ]);
});
