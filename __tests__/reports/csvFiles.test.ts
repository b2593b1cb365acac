import i18next from 'i18next';
import { buildRow } from '../../dev/fakes';
import { REPORT_DEFINITIONS } from '../../src/features/reports/definitions';
import { encodeCell } from '../../src/features/reports/utils/csv';
import {
  buildExportFile,
  filterExportRows,
} from '../../src/features/reports/utils/exportFiles';
import { ALL_TIME } from '../../src/features/reports/utils/ranges';
import { buildReportFile } from '../../src/features/reports/utils/reportFiles';
import type { TableRows } from '../../src/features/reports/utils/tableRows';
import type { ExportTable } from '../../src/shared/navigation/params/reports';
import {
  BOUNDARY_INSTANTS,
  buildInvoice,
  buildMovement,
  buildRows,
  MARCH,
  MARCH_FIRST_SECOND,
  MARCH_LAST_SECOND,
  readCsvLines,
  TIME_ZONE,
} from './support';

function exportTable(table: ExportTable, rows: TableRows, language = 'en') {
  return buildExportFile(table, rows[table], {
    t: i18next.getFixedT(language),
    timeZone: TIME_ZONE,
    getRow: (joinedTable, id) => rows[joinedTable].find(row => row.id === id),
  });
}

function exportCustomer(name: string) {
  return exportTable(
    'customers',
    buildRows({ customers: [buildRow('customers', { name })] }),
  );
}

const user = buildRow('users', { name: 'Omar' });
const employee = buildRow('employees', { name: 'Diego' });
const project = buildRow('projects', { name: 'Whitfield' });
const item = buildRow('items', {
  sku: '0017',
  name: 'Cable',
  category: 'cable',
  unit: 'm',
  unit_cost: '0.1212',
  on_hand: '33.6',
});
const order = buildRow('purchase_orders', {
  number: 'PO-0001',
  created_at: MARCH_LAST_SECOND,
  supplier: 'Volt',
  status: 'part_received',
  tax_rate: '25',
  lines: [
    { item_id: item.id, qty: '100', received_qty: '60', unit_cost: '0.1212' },
  ],
});
const invoice = buildInvoice({
  number: 'INV-0001',
  status: 'part_paid',
  due_date: '2027-03-19',
  bill_to_name: 'Nora',
  project_id: project.id,
  subtotal: '1000.00',
  tax_rate: '10',
  tax: '100.00',
  total: '1100.00',
  credited: '110.00',
  paid: '600.00',
  refunded: '50.00',
});
const settlement = { invoice_id: invoice.id, date: '2027-03-08' };
const LEDGER = buildRows({
  users: [user],
  employees: [employee],
  projects: [project],
  items: [item],
  purchase_orders: [order],
  invoices: [invoice],
  customers: [
    buildRow('customers', {
      name: 'Nora',
      type: 'lead',
      phone: '+44 7700 900123',
      monthly_kwh: '850',
    }),
  ],
  stock_movements: [
    buildMovement('issue', '26.4', '-3.20', {
      item_id: item.id,
      project_id: project.id,
      user_id: user.id,
      unit_cost: '0.1212',
    }),
  ],
  credit_notes: [
    buildRow('credit_notes', {
      ...settlement,
      number: 'CN-0001',
      subtotal: '100.00',
      tax: '10.00',
      total: '110.00',
    }),
  ],
  payments: [
    buildRow('payments', { ...settlement, amount: '600', method: 'bank' }),
  ],
  refunds: [
    buildRow('refunds', { ...settlement, amount: '50.00', method: 'card' }),
  ],
  expenses: [
    buildRow('expenses', {
      date: '2027-03-09',
      category: 'Permit',
      amount: '250.00',
      project_id: project.id,
    }),
  ],
  attendance: [
    buildRow('attendance', {
      date: '2027-03-09',
      employee_id: employee.id,
      status: 'leave',
    }),
  ],
});

const EXPECTED_FILES: Record<ExportTable, string[]> = {
  customers: [
    'Name,Type,Phone,Email,Site address,Billing address,Roof type,Monthly consumption,Archived',
    "Nora,Lead,'+44 7700 900123,,,,,850,",
  ],
  items: [
    'SKU,Name,Category,Unit,Unit cost,Sale price,On hand,Reorder level,Reorder quantity,Kept in stock,Supplier,Warranty in months,Archived',
    '0017,Cable,Cable,m,0.1212,,33.6,0,0,Yes,,,',
  ],
  stock_movements: [
    'Posting date,Type,SKU,Name,Unit,Quantity,Unit cost,Change in value,Project,Purchase order,User,Note',
    '2027-03-05,Issue,0017,Cable,m,-26.4,0.1212,-3.20,Whitfield,,Omar,',
  ],
  purchase_orders: [
    'Number,Created,Supplier,Status,Expected date,Tax rate (%),SKU,Name,Unit,Quantity,Received quantity,Unit cost,Amount',
    'PO-0001,2027-03-31,Volt,Part received,,25,0017,Cable,m,100,60,0.1212,12.12',
  ],
  invoices: [
    'Number,Original number,Status,Issue date,Due date,Bill to,Billing address,Project,Subtotal,Tax rate (%),Tax,Total,Credited,Paid,Refunded,Balance',
    // 1,100 - 110 - 600 + 50 = 440
    'INV-0001,,Part paid,2027-03-05,2027-03-19,Nora,,Whitfield,1000.00,10,100.00,1100.00,110.00,600.00,50.00,440.00',
  ],
  credit_notes: [
    'Number,Date,Subtotal,Tax,Total,Reason,Invoice,Bill to',
    'CN-0001,2027-03-08,100.00,10.00,110.00,,INV-0001,Nora',
  ],
  payments: [
    'Date,Amount,Method,Reference,Invoice,Bill to',
    '2027-03-08,600.00,Bank,,INV-0001,Nora',
  ],
  refunds: [
    'Date,Amount,Method,Invoice,Bill to',
    '2027-03-08,50.00,Card,INV-0001,Nora',
  ],
  expenses: [
    'Date,Category,Amount,Tax,Project,Note',
    '2027-03-09,Permit,250.00,,Whitfield,',
  ],
  attendance: ['Date,Employee,Status', '2027-03-09,Diego,On leave'],
};

test.each(Object.entries(EXPECTED_FILES))(
  'the export of %s has names and labels in place of IDs and codes',
  (table, expected) => {
    const actual = readCsvLines(exportTable(table as ExportTable, LEDGER));

    expect(actual).toEqual(expected);
  },
);

test('a French export translates labels and keeps the decimal point', () => {
  const [, actual] = readCsvLines(exportTable('items', LEDGER, 'fr'));

  expect(actual).toBe('0017,Cable,Câble,m,0.1212,,33.6,0,0,Oui,,,');
});

test('a file starts with a byte-order mark', () => {
  const actual = [...exportCustomer('Nora').slice(0, 3)];

  expect(actual).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  ['Müller, "Süd"', '"Müller, ""Süd"""'],
  ['=1+1', "'=1+1"],
])('the name %s is exported as %s', (name, expected) => {
  const [, actual] = readCsvLines(exportCustomer(name));

  expect(actual).toBe(`${expected},Lead,,,,,,,`);
});

test.each(['+1', '-1', '@A1', '\tA', '\rA', '=A1\nB'])(
  'the text %j gets a leading apostrophe',
  text => {
    expect(encodeCell('text', text)).toBe(`'${text}`);
  },
);

test('a report file holds its lines, totals and figures, with a loss of 42 as -42.00', () => {
  const rows = buildRows({
    expenses: [buildRow('expenses', { date: '2027-03-09', amount: '42.00' })],
  });

  const actual = readCsvLines(
    buildReportFile(REPORT_DEFINITIONS.profitAndLoss.buildView(rows, MARCH)),
  );

  const expected = [
    'Month,Revenue,Materials,Stock losses,Expenses,Costs,Profit,Revenue from unfinished projects,Costs of unfinished projects',
    '2027-03,0.00,0.00,0.00,42.00,42.00,-42.00,0.00,0.00',
    'Total,0.00,0.00,0.00,42.00,42.00,-42.00,0.00,0.00',
    '',
    'Profit,-42.00',
    'Materials,0.00',
    'Stock losses,0.00',
    'Expenses,42.00',
    'Revenue from unfinished projects,0.00',
    'Costs of unfinished projects,0.00',
  ];
  expect(actual).toEqual(expected);
});

test('the invoice export keeps void invoices and omits drafts', () => {
  const invoices = [
    buildInvoice({ status: 'draft' }),
    buildInvoice({ status: 'void' }),
  ];

  const actual = filterExportRows(
    'invoices',
    invoices,
    ALL_TIME,
    TIME_ZONE,
  ).map(row => row.status);

  expect(actual).toEqual(['void']);
});

test('an export by date includes both ends of the range', () => {
  const payments = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map(
    date => buildRow('payments', { date }),
  );

  const actual = filterExportRows(
    'payments',
    payments,
    MARCH.range,
    TIME_ZONE,
  ).map(row => row.date);

  expect(actual).toEqual(['2027-03-01', '2027-03-31']);
});

test("an export by creation time follows the company's time zone", () => {
  const customers = BOUNDARY_INSTANTS.map(instant =>
    buildRow('customers', { created_at: instant }),
  );

  const actual = filterExportRows(
    'customers',
    customers,
    MARCH.range,
    TIME_ZONE,
  ).map(row => row.created_at);

  expect(actual).toEqual([MARCH_FIRST_SECOND, MARCH_LAST_SECOND]);
});
