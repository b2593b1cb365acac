import { screen } from '@testing-library/react-native';
import {
  buildCreditNote,
  buildDraft,
  buildInvoice,
  customer,
} from '../accounting/factories';
import { buildRow, type FixtureOptions } from '../support';
import { pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';

// A row is named Listed if its tile must count it, and Omitted otherwise. Today is March 10, 2027.
const project = buildRow('projects', { status: 'active' });
const heldProject = buildRow('projects', { status: 'on_hold' });
const listedCustomer = buildRow('customers', { name: 'Listed', type: 'lead' });
const omittedCustomer = buildRow('customers', {
  name: 'Omitted',
  type: 'customer',
});
const customers = [listedCustomer, omittedCustomer];
const archived = {
  name: 'Omitted',
  archived_at: '2027-03-01T00:00:00.000000Z',
};
const listedEmployee = buildRow('employees', { name: 'Listed' });
const omittedEmployee = buildRow('employees', archived);
const employees = [listedEmployee, omittedEmployee];
const items = [
  buildRow('items', { name: 'Listed', on_hand: '2', reorder_level: '4' }),
  buildRow('items', { name: 'Listed', on_hand: '4', reorder_level: '4' }),
  buildRow('items', { name: 'Omitted', on_hand: '5', reorder_level: '4' }),
  buildRow('items', { name: 'Omitted', is_stocked: false }),
];
const invoices = [
  buildInvoice('100', { bill_to_name: 'Listed', due_date: '2027-03-09' }),
  buildInvoice('100', { bill_to_name: 'Omitted', due_date: '2027-03-10' }),
  buildDraft('100', { customer_id: listedCustomer.id }),
];

const COUNT_CASES = [
  {
    label: 'Active projects',
    role: 'admin',
    expected: 2,
    rows: {
      projects: [
        buildRow('projects', { name: 'Listed', status: 'active' }),
        buildRow('projects', { name: 'Listed', status: 'active' }),
        buildRow('projects', { name: 'Omitted', status: 'planned' }),
      ],
    },
  },
  {
    label: 'Overdue tasks',
    role: 'project_manager',
    expected: 1,
    rows: {
      projects: [project, heldProject],
      tasks: [
        { title: 'Listed' },
        { due_date: '2027-03-10' },
        { status: 'done' as const },
        { project_id: heldProject.id },
      ].map(values =>
        buildRow('tasks', {
          title: 'Omitted',
          project_id: project.id,
          due_date: '2027-03-09',
          ...values,
        }),
      ),
    },
  },
  { label: 'Low-stock items', role: 'admin', expected: 2, rows: { items } },
  { label: 'Items to reorder', role: 'store', expected: 2, rows: { items } },
  {
    label: 'Open tickets',
    role: 'admin',
    expected: 2,
    rows: {
      tickets: [
        buildRow('tickets', { subject: 'Listed', status: 'open' }),
        buildRow('tickets', { subject: 'Listed', status: 'in_progress' }),
        buildRow('tickets', { subject: 'Omitted', status: 'resolved' }),
      ],
    },
  },
  {
    label: 'Leads',
    role: 'sales',
    expected: 1,
    rows: {
      customers: [
        ...customers,
        buildRow('customers', { ...archived, type: 'lead' }),
      ],
    },
  },
  {
    label: 'Open quotes',
    role: 'sales',
    expected: 2,
    rows: {
      customers,
      quotes: [
        buildRow('quotes', { customer_id: listedCustomer.id, status: 'draft' }),
        buildRow('quotes', { customer_id: listedCustomer.id, status: 'sent' }),
        buildRow('quotes', { customer_id: omittedCustomer.id, status: 'won' }),
      ],
    },
  },
  {
    label: 'Orders expected',
    role: 'store',
    expected: 1,
    rows: {
      purchase_orders: [
        buildRow('purchase_orders', { supplier: 'Listed', status: 'sent' }),
        buildRow('purchase_orders', { supplier: 'Omitted', status: 'draft' }),
      ],
    },
  },
  {
    label: 'Overdue invoices',
    role: 'accountant',
    expected: 1,
    rows: { customers, invoices },
  },
  {
    label: 'Draft invoices',
    role: 'accountant',
    expected: 1,
    rows: { customers, invoices },
  },
  { label: 'Employees', role: 'hr', expected: 1, rows: { employees } },
  {
    label: 'Pending leave',
    role: 'hr',
    expected: 1,
    rows: {
      employees,
      leave_requests: [
        buildRow('leave_requests', { employee_id: listedEmployee.id }),
        buildRow('leave_requests', {
          employee_id: omittedEmployee.id,
          status: 'approved',
        }),
      ],
    },
  },
] satisfies (FixtureOptions & { label: string; expected: number })[];

test.each(COUNT_CASES)(
  'the $label tile equals its list',
  async ({ label, role, rows, expected }) => {
    await renderApp({ role, rows });

    await pressButton(`${label}: ${expected}`);

    expect(screen.getAllByText('Listed')).toHaveLength(expected);
    expect(screen.queryAllByText('Omitted')).toHaveLength(0);
  },
);

describe('money counters', () => {
  const creditedInvoice = buildInvoice('1000', { credited: '110.00' });
  const rows = {
    customers: [customer],
    credit_notes: [
      buildCreditNote(creditedInvoice, '100', { date: '2027-03-05' }),
    ],
    invoices: [
      creditedInvoice,
      buildInvoice('500', {
        issue_date: '2027-02-28',
        due_date: '2027-03-09',
        status: 'part_paid',
        paid: '50.00',
      }),
      buildInvoice('200', { status: 'paid', paid: '220.00' }),
      buildInvoice('7000', { status: 'void' }),
      buildDraft('9000'),
    ],
  };

  test('revenue this month equals the total of its list', async () => {
    await renderApp({ rows });

    await pressButton('Revenue this month: $1,100, 2 invoices');

    expect(
      screen.getByLabelText('Revenue this month: $1,100.00'),
    ).toBeOnTheScreen();
  });

  test('receivables due equal the total of their list', async () => {
    await renderApp({ rows });

    await pressButton('Receivables due: $1,490, $500 overdue');

    expect(
      screen.getByLabelText('Receivables due: $1,490.00'),
    ).toBeOnTheScreen();
  });

  test.each(['project_manager', 'technician', 'sales', 'store', 'hr'] as const)(
    'the %s role has none',
    async role => {
      await renderApp({ role, rows });

      expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
      expect(screen.queryAllByText(/Revenue|Receivables/)).toHaveLength(0);
    },
  );
});

test('a stage bar equals its list', async () => {
  const projects = [
    buildRow('projects', { name: 'Listed', stage: 'permit', status: 'active' }),
    buildRow('projects', {
      name: 'Listed',
      stage: 'permit',
      status: 'on_hold',
    }),
    buildRow('projects', {
      name: 'Omitted',
      stage: 'permit',
      status: 'cancelled',
    }),
    buildRow('projects', { name: 'Omitted', stage: 'design' }),
  ];
  await renderApp({ rows: { projects } });

  await pressButton('Permit: 2 projects');

  expect(screen.getAllByText('Listed')).toHaveLength(2);
  expect(screen.queryAllByText('Omitted')).toHaveLength(0);
});
