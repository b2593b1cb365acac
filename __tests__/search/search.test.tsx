import { screen } from '@testing-library/react-native';
import type { Role } from '../../src/types';
import { buildInvoice } from '../accounting/factories';
import { advanceTime, buildRow } from '../support';
import { fillField, pressButton, pressControl } from '../support/controls';
import { renderApp, runAndFlush } from '../support/renderApp';

const customer = buildRow('customers', {
  name: 'Chloé Solano',
  phone: '303-555-0142',
});
const project = buildRow('projects', {
  name: 'Juniper Lane roof',
  customer_id: customer.id,
});
const items = [1, 2, 3, 4, 5, 6].map(size =>
  buildRow('items', { name: `Solar cable ${size}`, sku: `CBL-${size}` }),
);
const rows = {
  customers: [customer],
  projects: [project],
  invoices: [buildInvoice('100', { number: 'INV-0077' })],
  items,
  equipment: [
    buildRow('equipment', {
      project_id: project.id,
      serial_number: 'PM44-9001',
    }),
  ],
};

async function searchAs(role: Role, query: string) {
  await renderApp({ role, rows });
  await pressButton('Search');
  await fillField('Name or number', query);
  await runAndFlush(() => advanceTime(1000));
}

test.each([
  ['a customer by name, ignoring accents', 'chloe', 'Chloé Solano'],
  ['a customer by phone', '5550142', 'Chloé Solano'],
  ['a project by its customer', 'solano', 'Juniper Lane roof'],
  ['an invoice by number', 'inv-0077', /^INV-0077/],
  ['an item by SKU', 'cbl-6', 'Solar cable 6'],
  ['a unit by serial number', '44-9001', 'PM44-9001'],
])('the search finds %s', async (_, query, expected) => {
  await searchAs('admin', query);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryAllByText('No matches')).toHaveLength(0);
});

test('a technician finds only the records that they can open', async () => {
  await searchAs('technician', 'sola');

  expect(screen.getByText('Juniper Lane roof')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Chloé Solano|Solar cable/)).toHaveLength(0);
});

test('a table’s chip lists the matches beyond its first five', async () => {
  await searchAs('admin', 'sola');
  expect(screen.getAllByText(/^Solar cable/)).toHaveLength(5);

  await pressControl('checkbox', 'Items 6');

  expect(screen.getAllByText(/^Solar cable/)).toHaveLength(6);
});

test('a query that matches nothing says so', async () => {
  await searchAs('admin', 'zzz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});
