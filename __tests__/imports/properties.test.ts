import Big from 'big.js';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildRow } from '../../dev/fakes';
import {
  parseCustomerFile,
  parseItemFile,
} from '../../src/features/imports/utils';
import { parseNumberReadings } from '../../src/features/imports/utils/numbers';
import { zCustomer, zItem, zQuantity } from '../../src/types';
import { parseCustomers, parseItems } from './helpers';

const RUN_OPTIONS = { numRuns: 300 };
const buildText = (characters: string) =>
  fc.string({ unit: fc.constantFrom(...characters) });
const numberText = buildText('0012359.,-+ eE$€()');
const noise = fc.oneof(
  numberText,
  buildText('a1",;\t\r\n\0\'=@ :'),
  fc.string({ unit: 'grapheme' }),
);

/** Most cells are valid, so that many rows are accepted. */
function buildFile(columns: Record<string, string[]>) {
  const cells = Object.values(columns).map(values =>
    fc.oneof(
      { arbitrary: fc.constantFrom(...values), weight: 5 },
      { arbitrary: noise, weight: 1 },
    ),
  );
  return fc
    .tuple(
      fc.array(fc.tuple(...cells), { minLength: 1 }),
      fc.constantFrom(',', ';', '\t'),
    )
    .map(([rows, delimiter]) => ({
      text: Papa.unparse([Object.keys(columns), ...rows], { delimiter }),
      rowCount: rows.length,
    }));
}

describe.each([
  {
    table: 'customers' as const,
    parseText: parseCustomers,
    parseBytes: parseCustomerFile,
    schema: zCustomer.strict(),
    file: buildFile({
      name: ['Ana', 'Bo'],
      phone: ['555-0100', ''],
      email: ['a@example.com', ''],
      address: ['1 Elm', ''],
      type: ['Lead'],
      roof: ['Tile'],
      monthly_kwh: ['910.5'],
      archived: ['', '2027-03-10'],
    }),
  },
  {
    table: 'items' as const,
    parseText: parseItems,
    parseBytes: parseItemFile,
    schema: zItem.extend({ opening_stock: zQuantity }).strict(),
    file: buildFile({
      sku: ['A', 'b', ''],
      name: ['Clip'],
      unit: ['m'],
      cost: ['1.25', '1,250'],
      price: ['$3'],
      qty: ['4', ''],
      warranty_months: ['12'],
    }),
  },
])('the parser of $table', ({ table, parseText, parseBytes, schema, file }) => {
  test('refuses arbitrary bytes without throwing', () => {
    fc.assert(
      fc.property(
        fc.uint8Array(),
        bytes => parseBytes(bytes).errors.length === 1,
      ),
      RUN_OPTIONS,
    );
  });

  test('returns a row or an error for a corrupted file', () => {
    fc.assert(
      fc.property(file, fc.nat(), noise, ({ text }, offset, insertion) => {
        const index = offset % text.length;
        const { rows, errors } = parseText(
          text.slice(0, index) + insertion + text.slice(index),
        );
        expect(rows.length + errors.length).toBeGreaterThan(0);
      }),
      RUN_OPTIONS,
    );
  });

  test('accepts only rows that pass the generated schema and hold no NUL', () => {
    fc.assert(
      fc.property(file, ({ text }) => {
        for (const row of parseText(text).rows) {
          expect(
            schema.safeParse({
              ...buildRow(table, {}),
              ...row,
              ...(table === 'customers' && { created_by: undefined }),
            }).error,
          ).toBeUndefined();
          expect(Object.values(row).join()).not.toContain('\0');
        }
      }),
      RUN_OPTIONS,
    );
  });

  test('accounts for every row', () => {
    fc.assert(
      fc.property(file, ({ text, rowCount }) => {
        const { rows, errors, skippedRows } = parseText(text);
        expect(rows.length + errors.length + skippedRows.length).toBe(rowCount);
      }),
      RUN_OPTIONS,
    );
  });

  test('returns exactly the remaining rows after a partial or a complete import', () => {
    fc.assert(
      fc.property(file, fc.nat(10), ({ text }, savedCount) => {
        const { rows } = parseText(text);
        const actual = parseText(text, {
          existingRows: rows.slice(0, savedCount),
        });
        expect(actual.rows).toEqual(rows.slice(savedCount));
      }),
      RUN_OPTIONS,
    );
  });
});

test('any text reads as a decimal or as null', () => {
  fc.assert(
    fc.property(noise, text =>
      Object.values(parseNumberReadings(text)).every(
        value => value === null || /^-?\d+(\.\d+)?$/.test(value),
      ),
    ),
    { numRuns: 3000 },
  );
});

test('an amount that Intl formats is read back unchanged', () => {
  const locales = fc.constantFrom(
    'en-US',
    'en-IN',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'nl-NL',
  );
  fc.assert(
    fc.property(
      fc.nat(),
      locales,
      fc.constantFrom('EUR', 'USD', 'GBP', 'AUD'),
      (cents, locale, currency) => {
        const text = new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
        }).format(cents / 100);
        expect(parseItems(`sku;name;cost\nA;Clip;${text}`).rows).toMatchObject([
          { unit_cost: Big(cents).div(100).toFixed(2) },
        ]);
      },
    ),
    RUN_OPTIONS,
  );
});
