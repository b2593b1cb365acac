import type { Customer } from '../types';
import { cacheByIdentity } from './collections';
import { getFoldedName } from './ordering';
import { getSearchIndex, searchRows } from './search';

type Contact = Pick<Customer, 'phone' | 'email'>;

/** Digits with the punctuation of a phone number. A query with letters matches no phone. */
const PHONE_QUERY = /^[\d\s+().\-/]+$/;

/** A shorter number is too ambiguous to match as the suffix of another. */
const MIN_NATIONAL_DIGIT_COUNT = 7;

/** Returns the digits of phone without its trunk or international prefix of zeros. */
function extractDigits(phone: string): string {
  return phone.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
}

export const getPhoneDigits = cacheByIdentity((contact: Contact) =>
  extractDigits(contact.phone ?? ''),
);

/** Returns the customers whose name or phone matches query, in their given order. */
export function searchCustomers(
  customers: readonly Customer[],
  query: string,
): readonly Customer[] {
  const nameMatches = searchRows(customers, query, getFoldedName);
  const digits = PHONE_QUERY.test(query) ? extractDigits(query) : '';
  if (digits === '') {
    return nameMatches;
  }
  const phones = getSearchIndex<Customer>(
    customers,
    getPhoneDigits,
  ).listTexts();
  const nameMatchSet = new Set(nameMatches);
  return customers.filter(
    (customer, index) =>
      phones[index].includes(digits) || nameMatchSet.has(customer),
  );
}

/** True if the phones are equal, apart from formatting and a country code. */
function hasSamePhone(first: Contact, second: Contact): boolean {
  const firstDigits = getPhoneDigits(first);
  const secondDigits = getPhoneDigits(second);
  return Math.min(firstDigits.length, secondDigits.length) <
    MIN_NATIONAL_DIGIT_COUNT
    ? firstDigits !== '' && firstDigits === secondDigits
    : firstDigits.endsWith(secondDigits) || secondDigits.endsWith(firstDigits);
}

export interface DuplicateCustomer {
  customer: Customer;
  field: keyof Contact;
}

/** Returns the first of customers that has the phone or the email of contact. */
export function findDuplicateCustomer(
  customers: readonly Customer[],
  contact: Contact,
): DuplicateCustomer | undefined {
  const email = contact.email?.toLowerCase();
  for (const customer of customers) {
    if (hasSamePhone(customer, contact)) {
      return { customer, field: 'phone' };
    }
    if (email && customer.email?.toLowerCase() === email) {
      return { customer, field: 'email' };
    }
  }
  return undefined;
}
