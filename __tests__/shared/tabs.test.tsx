import { screen } from '@testing-library/react-native';
import { buildRow } from '../support';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

const customer = buildRow('customers', { name: 'Nora Whitfield' });

async function renameCustomerFromAnotherTab() {
  const { server } = await renderApp({ rows: { customers: [customer] } });
  await navigateTo('Customers');
  await navigateTo('More');
  await runAndFlush(() =>
    server.database.putRow('customers', { id: customer.id, name: 'Nora Reed' }),
  );
}

test('an unselected tab does not render a change', async () => {
  await renameCustomerFromAnotherTab();

  expect(
    screen.getByText('Nora Whitfield', { includeHiddenElements: true }),
  ).toBeTruthy();
});

test('a tab shows the changes that it missed when it is selected again', async () => {
  await renameCustomerFromAnotherTab();

  await navigateTo('Customers');

  expect(screen.getByText('Nora Reed')).toBeTruthy();
});

test('a tab that is selected again renders later changes', async () => {
  const { server } = await renderApp({ rows: { customers: [customer] } });
  for (const name of ['Customers', 'More', 'Projects', 'Customers'] as const) {
    await navigateTo(name);
  }

  await runAndFlush(() => server.database.deleteRow('customers', customer.id));

  expect(screen.queryByText('Nora Whitfield')).toBeNull();
});
