import { screen } from '@testing-library/react-native';
import { buildRow } from '../support';
import { fillField, pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp } from '../support/renderApp';

const manager = buildRow('users', { role: 'project_manager' });
const customer = buildRow('customers');
const tickets = (
  [
    { subject: 'Fault A', status: 'open' },
    { subject: 'Fault B', status: 'in_progress', assignee_id: manager.id },
    { subject: 'Fault C', status: 'open', priority: 'high' },
    { subject: 'Fault D', status: 'resolved', assignee_id: manager.id },
  ] as const
).map(values => buildRow('tickets', { customer_id: customer.id, ...values }));

function renderAsManager() {
  return renderApp({ user: manager, rows: { customers: [customer], tickets } });
}

function listSubjects() {
  return screen.getAllByText(/^Fault/).map(text => text.props.children);
}

test('the open filter lists open and in-progress tickets, most urgent first', async () => {
  await renderAsManager();

  await navigateTo('TicketList', { filter: 'open' });

  expect(listSubjects()).toEqual(['Fault C', 'Fault A', 'Fault B']);
});

test("the mine filter lists the user's open tickets", async () => {
  await renderAsManager();

  await navigateTo('TicketList', { filter: 'mine' });

  expect(listSubjects()).toEqual(['Fault B']);
});

test('the priority filter narrows the list', async () => {
  await renderAsManager();
  await navigateTo('TicketList');

  await pressControl('checkbox', 'Priority');
  await pressControl('radio', 'High');

  expect(listSubjects()).toEqual(['Fault C']);
});

test('a project manager is offered the next status only as the assignee', async () => {
  await renderAsManager();

  await navigateTo('TicketDetail', { ticketId: tickets[0].id });
  expect(screen.queryByRole('button', { name: 'Start work' })).toBeNull();

  await navigateTo('TicketDetail', { ticketId: tickets[1].id });
  expect(
    screen.getByRole('button', { name: 'Mark resolved' }),
  ).toBeOnTheScreen();
});

test('leaving with an unposted comment asks first', async () => {
  await renderAsManager();
  await navigateTo('TicketDetail', { ticketId: tickets[0].id });
  await fillField('Add a comment', 'Called twice');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a sales user reassigns a ticket from its detail', async () => {
  const { server } = await renderApp({
    role: 'sales',
    rows: { users: [manager], customers: [customer], tickets },
  });
  await navigateTo('TicketDetail', { ticketId: tickets[0].id });

  await pressButton(/Unassigned/);
  await pressControl('radio', new RegExp(manager.name));

  expect(server.database.getRow('tickets', tickets[0].id)?.assignee_id).toBe(
    manager.id,
  );
});

test('a double tap moves a ticket by one status', async () => {
  await renderApp({
    role: 'sales',
    rows: { users: [manager], customers: [customer], tickets },
  });
  await navigateTo('TicketDetail', { ticketId: tickets[0].id });

  await pressButton('Start work');

  expect(screen.getByRole('button', { name: 'Mark resolved' })).toBeDisabled();
});

test('an unposted comment does not follow a link to another ticket', async () => {
  await renderAsManager();
  await navigateTo('TicketDetail', { ticketId: tickets[0].id });
  await fillField('Add a comment', 'Called twice');

  await navigateTo('TicketDetail', { ticketId: tickets[1].id });

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});
