import { screen } from '@testing-library/react-native';
import type { Role } from '../../src/types';
import { buildRow, type FixtureOptions } from '../support';
import { fillField, pressButton } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

async function renderWithRoleChange(options: FixtureOptions) {
  const { server, user } = await renderApp(options);
  const changeRole = (role: Role) =>
    runAndFlush(() => server.database.putRow('users', { id: user.id, role }));
  return { server, changeRole };
}

test('a form that the new role may open saves what was typed before the change', async () => {
  const customer = buildRow('customers', { phone: '303-555-0142' });
  const { server, changeRole } = await renderWithRoleChange({
    rows: { customers: [customer] },
  });
  await navigateTo('CustomerForm', { customerId: customer.id });
  await fillField('Name', 'Nora Whitfield');

  await changeRole('sales');
  await pressButton('OK');
  await pressButton('Save');

  expect(server.database.listRows('customers')).toMatchObject([
    { name: 'Nora Whitfield' },
  ]);
});

test('a form that the new role may not open closes', async () => {
  const { changeRole } = await renderWithRoleChange({});
  await navigateTo('ExpenseForm');
  await fillField('Amount before tax', '420');

  await changeRole('sales');
  await pressButton('OK');

  expect(screen.queryByLabelText('Amount before tax')).toBeNull();
  expect(screen.getByRole('tab', { name: /Dashboard/ })).toBeSelected();
});

test('the user is told of the new role', async () => {
  const { changeRole } = await renderWithRoleChange({});

  await changeRole('technician');

  expect(screen.getByText('Your role is now Technician')).toBeOnTheScreen();
});

test('a list that was empty before the change shows its later rows', async () => {
  const { server, changeRole } = await renderWithRoleChange({});
  await navigateTo('TemplateList');
  await changeRole('project_manager');
  await pressButton('OK');

  await runAndFlush(() =>
    server.database.putRows({
      project_templates: [buildRow('project_templates', { name: 'Carport' })],
    }),
  );

  expect(screen.getByText('Carport')).toBeOnTheScreen();
});
