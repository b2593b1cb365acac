import { parseItemFile } from '../../src/features/imports/utils';
import {
  buildItemFile,
  listCodes,
  parseCustomers,
  parseItems,
} from './helpers';

const HEADER = 'sku,name,cost,qty';
const CABLE = '0017,Câble,1250.50,3';
const CLIP = '17,Clip,0.10,40';
const CLEAN_FILE = `${HEADER}\n${CABLE}\n${CLIP}\n`;

test.each([
  ['no change', CLEAN_FILE],
  ['semicolons', CLEAN_FILE.replace(/,/g, ';')],
  ['tabs', CLEAN_FILE.replace(/,/g, '\t')],
  ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replace(/\n/g, '\r\n')],
  ['CR', CLEAN_FILE.replace(/\n/g, '\r')],
  ['mixed line endings', `${HEADER}\r\n${CABLE}\n${CLIP}\r`],
  ['other header spellings', ` SKU ,*NAME,Cost (USD),Qty.\n${CABLE}\n${CLIP}`],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['a sep= line', `sep=;\n${CLEAN_FILE.replace(/,/g, ';')}`],
  ['title rows', `Stock; all stores; March\nName,Ridgeline\n\n${CLEAN_FILE}`],
  ['blank rows', `${HEADER}\n\n${CABLE}\n,,,\n  \n${CLIP}`],
  ['a repeated header', `${HEADER}\n${CABLE}\n${HEADER}\n${CLIP}`],
  ['a total', `${CLEAN_FILE},Grand Total,1250.60,43`],
  ['a footer', `${CLEAN_FILE},Exported 2027-03-10,,`],
  ['a delimiter after each record', `${HEADER}\n${CABLE},\n${CLIP},`],
  ['spaces before quotes', `${HEADER}\n0017, "Câble", "1,250.50", 3\n${CLIP}`],
  ['a text formula', CLEAN_FILE.replace('0017', '="0017"')],
  ['an apostrophe before a number', CLEAN_FILE.replace('0017', "'0017")],
  ['a NUL character', CLEAN_FILE.replace('Clip', 'Clip\0')],
])('a file with %s gives the clean result', (_, text) => {
  const expected = [
    { sku: '0017', name: 'Câble', unit_cost: '1250.50', opening_stock: '3' },
    { sku: '17', name: 'Clip', unit_cost: '0.10', opening_stock: '40' },
  ];
  expect(parseItems(text)).toMatchObject({ rows: expected, errors: [] });
});

test.each([
  ['no content', '', null, 'no_rows'],
  ['only a header', HEADER, null, 'no_rows'],
  ['no name column', 'sku,cost\nA,1', 1, 'missing_name_column'],
  [
    'a duplicate heading',
    'sku,name,cost,Cost\nA,Clip,1,2',
    1,
    'duplicate_column',
  ],
  [
    'an unclosed quote',
    `${HEADER}\n${CABLE}\n18,"Rail,1,1\n${CLIP}`,
    3,
    'unclosed_quote',
  ],
  [
    'a second header in another order',
    `${CLEAN_FILE}sku,name,qty,cost\n18,Rail,5,1`,
    4,
    'changed_header',
  ],
  [
    '501 columns',
    `${HEADER}${',x'.repeat(497)}\n${CLIP}`,
    1,
    'too_many_columns',
  ],
  ['25,001 rows', buildItemFile(25_001), null, 'too_many_rows'],
  ['100,000 rows', buildItemFile(100_000), null, 'too_many_rows'],
  ['more than 10 MB', 'x'.repeat(10 * 1024 * 1024 + 1), null, 'file_too_large'],
])('a file with %s is refused', (_, text, rowNumber, code) => {
  expect(parseItems(text)).toMatchObject({
    rows: [],
    errors: [{ rowNumber, code }],
    isRefused: true,
  });
});

test('a file of 25,000 rows and a total is read', () => {
  expect(parseItems(`${buildItemFile(25_000)}\nTotal,,,`).rows).toHaveLength(
    25_000,
  );
});

test.each(['latin1', 'utf16le'] as const)(
  'a file in %s asks for CSV UTF-8',
  encoding => {
    const actual = parseItemFile(
      new Uint8Array(Buffer.from(CLEAN_FILE, encoding)),
    );
    expect(actual.errors[0].message).toContain('save it as “CSV UTF-8”');
  },
);

test.each([
  ['an unquoted comma', '18,Rail, 4 m,21,5', 'too_many_cells'],
  [
    'an unquoted decimal comma before a blank cell',
    '18,Rail,21,40,',
    'too_many_cells',
  ],
  ['a missing cell', '18,Rail,5', 'too_few_cells'],
  [
    'a quote that an inch mark closes',
    '18,"Rail,1,1\n19,Pipe 2",3,4',
    'unclosed_quote',
  ],
])('a row with %s is an error', (_, line, code) => {
  const actual = parseItems(`${HEADER}\n${CABLE}\n${line}\n${CLIP}`);
  expect(actual).toMatchObject({
    rowNumbers: [2, 4],
    errors: [{ rowNumber: 3, code }],
  });
});

test('row numbers count titles and blank rows, but not sep= or line breaks in a cell', () => {
  const actual = parseCustomers(
    'sep=,\nClients\n\nname,phone,address\nAna,555-0100,"1 Elm\nLeeds"\nBo,,2 Oak',
  );
  expect(actual.errors[0].message).toBe(
    'Row 5: A phone or an email is required.',
  );
});

test('ignored rows are listed', () => {
  const actual = parseItems(
    `${CLEAN_FILE}${HEADER}\nTOTAL,,,43\n\nConfidential`,
  );
  expect(listCodes(actual.skippedRows)).toEqual([
    [4, 'repeated_header'],
    [5, 'total_row'],
    [7, 'footer_row'],
  ]);
});

test('a customer called Total is not a total', () => {
  expect(parseCustomers('name,phone\nTotal,01 47 44 45 46').rows).toHaveLength(
    1,
  );
});

test('a last row with only a name is an error, not a footer', () => {
  const actual = parseCustomers('name,phone\nAna,555-0100\nBo,');
  expect(listCodes(actual.errors)).toEqual([[3, 'missing_contact']]);
});

test('a mapping reads unknown headings', () => {
  const actual = parseItems('Lager\nNr;Bezeichnung\n17;Klemme', {
    mapping: { sku: [0], name: [1] },
  });
  expect(actual.rows).toMatchObject([{ sku: '17', name: 'Klemme' }]);
});
