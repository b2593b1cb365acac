import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/controls';
import { buildRow } from '../support';
import { navigateTo, renderApp } from '../support/renderApp';

async function addCustomerFromProjectForm() {
  await renderApp({ user: buildRow('users', { role: 'admin' }) });
  await navigateTo('ProjectForm');
  await fillField('System size', '7.04');
  await pressButton(/^Customer: /);
  await pressButton('Add customer');
  await fillField('Name', 'Nora Whitfield');
  await fillField('Phone', '303-555-0142');
  await fillField('Site address', '418 Juniper Lane');
  await pressButton('Save');
}

test('a customer added from the picker is picked in the form that asked for it', async () => {
  await addCustomerFromProjectForm();

  expect(
    screen.getByRole('button', { name: 'Customer: Nora Whitfield' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Site address')).toHaveDisplayValue(
    '418 Juniper Lane',
  );
});

test('adding a customer from the picker keeps the typed fields', async () => {
  await addCustomerFromProjectForm();

  expect(screen.getByLabelText('System size')).toHaveDisplayValue('7.04');
});

test('a role that cannot add customers is told who can', async () => {
  await renderApp({ user: buildRow('users', { role: 'project_manager' }) });
  await navigateTo('ProjectForm');

  await pressButton(/^Customer: /);

  expect(screen.getByText(/Ask sales or an admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add customer' })).toBeNull();
});
