import { listCodes, parseCustomers, parseItems } from './helpers';

describe('numbers', () => {
  test('SKUs 0017 and 17 are two items, with decimal commas', () => {
    const actual = parseItems('sku;name;cost\n0017;Cable;1,25\n17;Clip;0,10');
    expect(actual.rows).toMatchObject([
      { sku: '0017', unit_cost: '1.25' },
      { sku: '17', unit_cost: '0.10' },
    ]);
  });

  test.each([
    '1250.5',
    '1,250.50',
    '1.250,50',
    '1\u00a0250,50 €',
    "CHF 1'250.50",
    '$1,250.50',
    'R$ 1.250,50',
    '1.2505E+03',
    '１２５０.５',
  ])('%s is 1250.50', text => {
    expect(
      parseItems(`sku;name;cost\nA;Inverter;${text}`).rows[0].unit_cost,
    ).toBe('1250.50');
  });

  test.each([
    ['-3', 'negative_number'],
    ['(3)', 'negative_number'],
    ['n/a', 'invalid_number'],
    ['#REF!', 'invalid_number'],
    ['1,2,3', 'invalid_number'],
    ['3 BOX', 'invalid_number'],
    ['10.03.2027', 'invalid_number'],
    ['1,250', 'ambiguous_number'],
    ['1.250', 'ambiguous_number'],
    ['1000000000000', 'number_too_large'],
    ['999999999999', 'number_too_large'],
  ])('the quantity %s is the error %s', (text, code) => {
    const actual = parseItems(`sku;name;cost;qty\nA;Clip;5000;${text}`);
    expect(actual.errors).toMatchObject([
      { rowNumber: 2, code, parameters: { column: 'qty', value: text } },
    ]);
  });

  test.each([
    ['0.10', '1250'],
    ['0,10', '1.25'],
  ])(
    'a cost of %s elsewhere makes the quantity 1,250 read as %s',
    (cost, expected) => {
      const actual = parseItems(
        `sku;name;cost;qty\nA;Cable;2;1,250\nB;Clip;${cost};1`,
      );
      expect(actual.rows[0].opening_stock).toBe(expected);
    },
  );

  test('a file that uses both separators decides no ambiguous number', () => {
    const actual = parseItems(
      'sku;name;cost\nA;Cable;1,250\nB;Clip;0,10\nC;Rail;2.5',
    );
    expect(actual).toMatchObject({
      ambiguousNumber: '1,250',
      rows: [{ unit_cost: '0.10' }, { unit_cost: '2.50' }],
    });
  });

  test.each([
    ['.', '1250.00'],
    [',', '1.25'],
  ] as const)(
    'the chosen separator %s reads 1,250 as %s',
    (decimalSeparator, expected) => {
      expect(
        parseItems('sku;name;cost\nA;Cable;1,250', { decimalSeparator }).rows[0]
          .unit_cost,
      ).toBe(expected);
    },
  );

  test('surplus decimals are rounded with a warning', () => {
    expect(parseItems('sku,name,cost\nA,Clip,0.123456789')).toMatchObject({
      rows: [{ unit_cost: '0.123457' }],
      warnings: [{ code: 'rounded_number' }],
    });
  });

  test('a price in another currency gets a warning', () => {
    const actual = parseItems('sku,name,cost\nA,Clip,USD 2\nB,Rail,€3', {
      currency: 'USD',
    });
    expect(listCodes(actual.warnings)).toEqual([[3, 'other_currency']]);
  });
});

describe('items', () => {
  test.each([
    ['A,,Inventory,1', 'missing_name'],
    ['4.00638E+12,Clip,Inventory,1', 'shortened_number'],
    ['A,Labour,Service,8', 'unstocked_quantity'],
    [`A,${'x'.repeat(201)},Inventory,1`, 'text_too_long'],
  ])('invalid row %# is reported', (line, code) => {
    expect(listCodes(parseItems(`sku,name,type,qty\n${line}`).errors)).toEqual([
      [2, code],
    ]);
  });

  test('a category that names two of ours is other, with a warning', () => {
    expect(
      parseItems('sku,name,category\nA,Clamp,Panel mounting'),
    ).toMatchObject({
      rows: [{ category: 'other' }],
      warnings: [{ code: 'unknown_category' }],
    });
  });

  test('stock without a cost gets a warning', () => {
    expect(listCodes(parseItems('sku,name,qty\nA,Clip,4').warnings)).toEqual([
      [2, 'missing_cost'],
    ]);
  });

  test('a SKU that repeats in another case is a duplicate', () => {
    const actual = parseItems('sku,name\nab-1,Clip\nAB-1,Rail');
    expect(actual.errors[0].message).toBe(
      'Row 3: Duplicate of the SKU in row 2, Clip.',
    );
  });
});

describe('customers', () => {
  test.each([
    [',555-0100,a@example.com', 'missing_name'],
    ['Ana,n/a,-', 'missing_contact'],
    ['Ana,4.477E+11,', 'shortened_number'],
    ['Ana,ask Sam,a@example.com', 'invalid_phone'],
    ['Ana,555-0100,ana@example', 'invalid_email'],
  ])('the row %s is the error %s', (line, code) => {
    expect(
      listCodes(parseCustomers(`name,phone,email\n${line}`).errors),
    ).toEqual([[2, code]]);
  });

  test.each([
    ['Prénom,Nom', 'Ana,Ruiz'],
    ['Nombre,Apellidos', 'Ana,Ruiz'],
    ['Name,Surname', 'Ana Ruiz,Ruiz'],
    ['Display Name,First Name,Last Name', ',Ana,Ruiz'],
    ['First Name,Last Name,Company', ',,Ana Ruiz'],
  ])('the columns %s give one whole name', (header, line) => {
    expect(
      parseCustomers(`${header},phone\n${line},555-0100`).rows[0].name,
    ).toBe('Ana Ruiz');
  });

  test('the first of several phones is kept, with a warning', () => {
    const actual = parseCustomers(
      'name,phone\nAna,Fax: 555-0199 Phone: 555-0100 Mobile: 555-0101',
    );
    expect(actual).toMatchObject({
      rows: [{ phone: '555-0100' }],
      warnings: [{ code: 'several_values' }],
    });
  });

  const existingRows = [
    {
      name: 'José Ruiz',
      phone: '+44 7700 900123',
      email: 'jose@example.com',
      site_address: '1 Elm Road',
    },
  ];
  const parseLine = (line: string) =>
    parseCustomers(`name,phone,email,address\n${line}`, { existingRows });

  test.each([
    'jose ruiz,07700900123,,1 elm road.',
    'José Ruiz,,JOSE@example.com,',
  ])('%s repeats an existing customer', line => {
    expect(listCodes(parseLine(line).errors)).toEqual([[2, 'existing_record']]);
  });

  test.each([
    ['José Ruiz,07700900999,,1 Elm Road', []],
    ['José Ruiz,07700900123,,2 Oak Road', [{ code: 'additional_site' }]],
    ['Ana Ruiz,07700900123,,1 Elm Road', [{ code: 'shared_contact' }]],
  ])('%s is a new customer', (line, warnings) => {
    expect(parseLine(line)).toMatchObject({ rowNumbers: [2], warnings });
  });
});
