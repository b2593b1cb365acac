import { fireEvent, screen } from '@testing-library/react-native';
import { buildRow, type FixtureOptions } from '../support';
import { fillField, pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

const nora = buildRow('customers', {
  name: 'Nora Whitfield',
  phone: '303-555-0142',
  site_address: '418 Juniper Lane',
});

async function openNewCustomerForm() {
  const { server } = await renderApp({
    role: 'sales',
    rows: { customers: [nora] },
  });
  await navigateTo('CustomerForm');
  await fillField('Name', 'Ada Okafor');
  return server;
}

async function openCustomerDetail({
  role = 'sales',
  rows,
}: FixtureOptions = {}) {
  const { server } = await renderApp({
    role,
    rows: { customers: [nora], ...rows },
  });
  await navigateTo('CustomerDetail', { customerId: nora.id });
  return server;
}

test('a customer without a phone or an email is not saved', async () => {
  const server = await openNewCustomerForm();

  await pressButton('Save');

  expect(screen.getByText('Enter a phone or an email')).toBeOnTheScreen();
  expect(server.appliedChanges).toEqual([]);
});

test('typing an email clears the error for a missing contact', async () => {
  await openNewCustomerForm();
  await pressButton('Save');

  await fillField('Email', 'ada@example.com');

  expect(screen.queryByText('Enter a phone or an email')).toBeNull();
});

test('Same as site saves the site address as the billing address', async () => {
  const server = await openNewCustomerForm();
  await fillField('Phone', '303-555-0177');
  await runAndFlush(() => fireEvent.press(screen.getByText('Same as site')));
  await fillField('Site address', '9 Cedar Street');

  await pressButton('Save');

  expect(server.appliedChanges).toMatchObject([
    { row: { billing_address: '9 Cedar Street' } },
  ]);
});

test('a known phone gets a warning and can still be saved', async () => {
  const server = await openNewCustomerForm();

  await fillField('Phone', '+1 (303) 555 0142');
  expect(
    screen.getByText('Nora Whitfield has this phone number'),
  ).toBeOnTheScreen();
  await pressButton('Save');

  expect(server.database.listRows('customers')).toHaveLength(2);
});

test('an accountant is offered only the billing address', async () => {
  const server = await openCustomerDetail({ role: 'accountant' });
  await pressButton(/Billing address/);

  expect(screen.queryByLabelText('Name')).toBeNull();
  await fillField('Billing address', 'PO Box 12');
  await pressButton('Save');

  const actual = server.appliedChanges.map(change => change.row);
  expect(actual).toEqual([{ id: nora.id, billing_address: 'PO Box 12' }]);
});

test('an accountant has no Tickets tab', async () => {
  await openCustomerDetail({ role: 'accountant' });

  expect(screen.getByRole('tab', { name: 'Invoices' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Tickets' })).toBeNull();
});

test('a payment in the history opens its invoice', async () => {
  const invoice = buildRow('invoices', {
    customer_id: nora.id,
    number: 'INV-0142',
    status: 'paid',
  });
  await openCustomerDetail({
    rows: {
      invoices: [invoice],
      payments: [buildRow('payments', { invoice_id: invoice.id })],
    },
  });
  await pressControl('tab', 'History');

  await pressButton(/Payment received/);

  expect(screen.getByRole('heading', { name: 'INV-0142' })).toBeOnTheScreen();
});

test('a delete is confirmed with what goes with the customer', async () => {
  const server = await openCustomerDetail();
  await pressButton('More actions');
  await pressButton('Delete');

  expect(
    screen.getByText(/tickets and quotes are deleted too/),
  ).toBeOnTheScreen();
  await pressButton('Delete');

  expect(server.database.listRows('customers')).toEqual([]);
});
