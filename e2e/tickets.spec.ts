import { expect, test } from './support/fixtures';

const CUSTOMER = { name: 'Nora Whitfield', phone: '303-555-0142' };
const SUBJECT = 'Inverter shows error 302';
const DESCRIPTION = 'No output since the storm on Monday.';

test('a ticket with a photo goes from open to closed', async ({
  company,
  openApp,
}) => {
  const sales = await company.addUser('sales', 'Sam Lee');
  await sales.insertRow('customers', CUSTOMER);
  const app = await openApp(sales);
  await app.openTab('Customers');
  await app.pressButton(/^Tickets/);

  await app.pressButton('New ticket');
  await app.pickRecord('Customer', CUSTOMER.name);
  await app.fillField('Subject', SUBJECT);
  await app.pressButton('Add photo');
  await app.pressButton('Take photo');
  await app.pressButton('Done');
  await app.pressButton('Save');
  await app.pressButton('Start work');
  await app.fillField('Add a comment', 'Reset the isolator by phone.');
  await app.pressButton('Post comment');
  await app.pressButton('Mark resolved');
  await app.pressButton('Close ticket');

  await expect(app.getControl('group', 'Status: Closed')).toBeVisible();
  await expect
    .poll(() => sales.listRows('tickets'))
    .toMatchObject([{ subject: SUBJECT, status: 'closed' }]);
  await expect
    .poll(() => sales.listRows('photos'))
    .toMatchObject([{ owner_type: 'ticket', uploaded: true }]);
  expect(await sales.listRows('ticket_comments')).toMatchObject([
    { author_id: sales.id },
  ]);
});

test("a site visit to an older install gives the technician the ticket's description", async ({
  company,
  openApp,
}) => {
  const manager = await company.addUser('project_manager', 'Priya Nair');
  const technician = await company.addUser('technician', 'Diego Ramos');
  await manager.insertRow('tickets', {
    customer_id: await company.admin.insertRow('customers', CUSTOMER),
    subject: SUBJECT,
    description: DESCRIPTION,
  });
  const app = await openApp(manager);
  await app.openTab('Customers');
  await app.pressButton(/^Tickets/);
  await app.pressButton(new RegExp(`^${SUBJECT}`));

  await app.pressButton(/^Book a site visit/);
  await app.fillField('System size', '4.2');
  await app.pressButton('Save and book the visit');
  await app.pickRecord('Assignee', 'Diego Ramos');
  await app.pressButton('Save');

  await expect
    .poll(() => technician.listRows('tasks'))
    .toMatchObject([{ title: SUBJECT, instructions: DESCRIPTION }]);
  const [project] = await manager.listRows('projects');
  expect(project.status).toBe('completed');
  expect(await manager.listRows('tickets')).toMatchObject([
    { project_id: project.id },
  ]);
});
