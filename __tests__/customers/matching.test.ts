import {
  findDuplicateCustomer,
  searchCustomers,
} from '../../src/domain/customers';
import { buildRow } from '../support';

const zoe = buildRow('customers', {
  name: 'Zoë Müller',
  phone: '+44 7700 900123',
  email: 'Zoe@Example.com',
});
const bakery = buildRow('customers', {
  name: 'Unit 77 Bakery',
  email: 'hello@example.com',
});
const customers = [bakery, zoe];

describe('searchCustomers', () => {
  test.each(['900-123', '07700900123', '00447700900123', '+44 (7700) 900'])(
    'finds +44 7700 900123 by %s',
    query => {
      expect(searchCustomers(customers, query)).toEqual([zoe]);
    },
  );

  test('ignores case, accents and word order in a name', () => {
    expect(searchCustomers(customers, 'MULLER zoe')).toEqual([zoe]);
  });

  test('matches no phone with a query that has letters', () => {
    expect(searchCustomers(customers, 'x900')).toEqual([]);
  });

  test('matches digits in names as well as in phones', () => {
    expect(searchCustomers(customers, '77')).toEqual([bakery, zoe]);
  });

  test('matches no phone with punctuation alone', () => {
    expect(searchCustomers(customers, '()')).toEqual([]);
  });
});

describe('findDuplicateCustomer', () => {
  test('matches a national number with its international form', () => {
    const actual = findDuplicateCustomer(customers, {
      phone: '07700 900123',
      email: null,
    });
    expect(actual).toEqual({ customer: zoe, field: 'phone' });
  });

  test('matches an email in any case', () => {
    const actual = findDuplicateCustomer(customers, {
      phone: null,
      email: 'zoe@example.COM',
    });
    expect(actual).toEqual({ customer: zoe, field: 'email' });
  });

  test('does not match the last few digits of a number', () => {
    expect(
      findDuplicateCustomer(customers, { phone: '123', email: null }),
    ).toBeUndefined();
  });

  test('does not match one blank phone with another', () => {
    expect(
      findDuplicateCustomer(customers, { phone: null, email: null }),
    ).toBeUndefined();
  });
});
