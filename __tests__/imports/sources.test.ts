import { readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { buildRow } from '../../dev/fakes';
import {
  parseCustomerFile,
  parseItemFile,
} from '../../src/features/imports/utils';
import { buildExportFile } from '../../src/features/reports/utils/exportFiles';
import '../../src/i18n';
import { listCodes } from './helpers';

function readFixture(name: string) {
  return new Uint8Array(
    readFileSync(path.join(__dirname, 'fixtures', `${name}.csv`)),
  );
}

describe('customer exports of other products', () => {
  const contact = {
    name: 'Nora Whitfield',
    phone: '(303) 555-0142',
    email: 'nora@example.com',
    archived_at: null,
  };
  const joinedAddresses = {
    site_address: '12 Elm Road, Golden, CO, 80401',
    billing_address: 'PO Box 7, Denver, CO, 80202',
  };
  const multilineSite = '12 Elm Road\nGolden CO 80401';

  test.each([
    [
      'quickbooks-customers',
      {
        site_address: multilineSite,
        billing_address: 'PO Box 7\nDenver CO 80202',
      },
    ],
    ['xero-contacts', joinedAddresses],
    ['jobber-clients', joinedAddresses],
    ['zoho-contacts', joinedAddresses],
    ['google-contacts', { site_address: multilineSite, billing_address: null }],
  ])('%s needs no manual mapping', (name, addresses) => {
    const actual = parseCustomerFile(readFixture(name));
    expect(actual.errors).toEqual([]);
    expect(actual.rows[0]).toMatchObject({ ...contact, ...addresses });
  });

  test('each property of a Jobber client is a customer', () => {
    const actual = parseCustomerFile(readFixture('jobber-clients'));
    expect(actual.rows[1].site_address).toBe(
      '4 Lake View, Cabin 2, Frisco, CO, 80443, USA',
    );
    expect(listCodes(actual.warnings)).toContainEqual([3, 'additional_site']);
  });
});

describe('item exports of other products', () => {
  const panel = {
    sku: 'PNL-440',
    name: '440 W panel',
    unit_cost: '112.50',
    sale_price: '189.00',
    opening_stock: '1286',
    is_stocked: true,
  };

  test.each([
    ['quickbooks-items', { reorder_level: '120' }],
    ['xero-items', { unit: 'pcs', category: 'other' }],
    ['zoho-items', { unit: 'box', reorder_level: '120', supplier: 'Voltline' }],
    ['odoo-items', { unit: 'Units', category: 'panel' }],
    ['erpnext-items', { unit: 'Nos', category: 'panel', archived_at: null }],
  ])('%s needs no manual mapping', (name, values) => {
    const actual = parseItemFile(readFixture(name));
    expect(actual.errors).toEqual([]);
    expect(actual.rows[0]).toMatchObject({ ...panel, ...values });
  });

  test('a QuickBooks service without a SKU takes its name as the SKU', () => {
    const actual = parseItemFile(readFixture('quickbooks-items'));
    expect(actual.rows[1]).toMatchObject({
      sku: 'Installation labour',
      is_stocked: false,
    });
    expect(listCodes(actual.warnings)).toEqual([[3, 'missing_sku']]);
  });
});

describe.each(['en', 'es', 'fr'])('the app’s own export in %s', language => {
  const timeZone = 'Pacific/Auckland';
  const context = {
    t: i18next.getFixedT(language),
    timeZone,
    getRow: () => undefined,
  };
  const archivedAt = '2027-03-09T23:00:00.000000Z';

  test('returns the same customers', () => {
    const expected = [
      {
        name: 'Müller, "Süd"',
        type: 'lead',
        phone: '+44 7700 900123',
        email: null,
        site_address: '12 Elm Road\nLeeds, LS1',
        billing_address: null,
        roof_type: '-flat',
        monthly_kwh: '912.345',
        archived_at: archivedAt,
      },
      {
        name: '=1+1',
        type: 'customer',
        phone: null,
        email: 'a@example.com',
        site_address: null,
        billing_address: '@home',
        roof_type: null,
        monthly_kwh: null,
        archived_at: null,
      },
    ] as const;
    const bytes = buildExportFile(
      'customers',
      expected.map(values => buildRow('customers', values)),
      context,
    );
    expect(parseCustomerFile(bytes, { timeZone }).rows).toEqual(expected);
  });

  test('returns the same items', () => {
    const expected = [
      {
        sku: '0017',
        name: '+ pole cable',
        category: 'cable',
        unit: 'm',
        unit_cost: '1.125',
        sale_price: '2.00',
        opening_stock: '12.345',
        reorder_level: '300',
        reorder_qty: '500',
        is_stocked: true,
        supplier: 'Solar Süd',
        warranty_months: 24,
        archived_at: null,
      },
      {
        sku: '-17',
        name: 'Total',
        category: 'other',
        unit: 'h',
        unit_cost: '40.00',
        sale_price: null,
        opening_stock: '0',
        reorder_level: '0',
        reorder_qty: '0',
        is_stocked: false,
        supplier: null,
        warranty_months: null,
        archived_at: archivedAt,
      },
    ] as const;
    const rows = expected.map(({ opening_stock, ...values }) =>
      buildRow('items', { ...values, on_hand: opening_stock }),
    );
    const actual = parseItemFile(buildExportFile('items', rows, context), {
      timeZone,
    });
    expect(actual).toMatchObject({ rows: expected, errors: [], warnings: [] });
  });
});
