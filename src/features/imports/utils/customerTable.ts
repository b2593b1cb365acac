import type { z } from 'zod';
import { zCustomer, type CustomerType } from '../../../types';
import { normalizeLabel } from './cells';
import { CUSTOMER_FIELDS } from './customerFields';
import { listTranslations } from './locales';
import { isShortenedNumber } from './numbers';
import type { RecordReader } from './RecordReader';
import type {
  IdentityKeys,
  RowIdentity,
  TableDefinition,
} from './tableDefinition';

const customerSchema = zCustomer.omit({
  id: true,
  created_at: true,
  updated_at: true,
  created_by: true,
});

export type ImportedCustomer = z.output<typeof customerSchema>;

/** Google Contacts joins the values of one cell with this. */
const VALUE_SEPARATOR = ':::';
/** QuickBooks puts a label before each number. */
const PHONE_SEPARATOR =
  /:::|[;\n]|,\s*(?=[+(\d][\d\s().-]{7})|\b(?=(?:phone|mobile|fax):)/i;
const PHONE_LABEL = /^[a-z .]+:\s*/i;
const EMAIL_SEPARATOR = /:::|[;,\n]/;
/** The forms mailto:address and Name <address>. */
const EMAIL_WRAPPER = /^mailto:|^[^<]*<|>$/gi;
const NO_CONTACT = /^([-–—]*|n\/?a|none|null|fax:.*)$/i;
/** Phones compare by their last digits, which ignores the country code. Fewer suffice when the names are equal. */
const NAMED_PHONE_DIGIT_COUNT = 7;
const PHONE_DIGIT_COUNT = 9;

const TYPE_LABELS: Record<CustomerType, string[]> = {
  lead: [
    ...listTranslations(locale => locale.enums.CustomerType.lead),
    'prospect',
  ],
  customer: listTranslations(locale => locale.enums.CustomerType.customer),
};

function findType(label: string): CustomerType | undefined {
  return (['lead', 'customer'] as const).find(type =>
    TYPE_LABELS[type].includes(label),
  );
}

function containsWords(text: string, words: string): boolean {
  return ` ${text} `.includes(` ${words} `);
}

/** Beside only one of the two name columns, as in "Prénom, Nom" and "Nombre, Apellidos", name holds the other part. */
function readName(reader: RecordReader): string | null {
  const name = reader.readText('name');
  const firstName = reader.readText('first_name');
  const lastName = reader.readText('last_name');
  const { first_name: firstIndexes, last_name: lastIndexes } =
    reader.settings.mapping;
  if (name && firstIndexes?.length && lastIndexes?.length) {
    return name;
  }
  const omitIfInName = (part: string | null) =>
    name && part && containsWords(name, part) ? null : part;
  const parts = [omitIfInName(firstName), name, omitIfInName(lastName)];
  return parts.filter(Boolean).join(' ') || reader.readText('company');
}

/** Returns the first of field's values, with a warning if there are others. */
function readContact(
  reader: RecordReader,
  field: 'phone' | 'email',
  separator: RegExp,
  decoration: RegExp,
): string | null {
  const values = reader
    .readCells(field)
    .flatMap(cell => cell.split(separator))
    .map(value => value.trim())
    .filter(value => !NO_CONTACT.test(value))
    .map(value => value.replace(decoration, '').replace(/,$/, '').trim())
    .filter(Boolean);
  if (new Set(values).size > 1) {
    reader.addWarning('several_values', field, values[0]);
  }
  return values[0] ?? null;
}

/** Joins the parts of an address, without those that a complete address in the first column already holds. */
function readAddress(
  reader: RecordReader,
  field: 'site_address' | 'billing_address',
): string | null {
  const cells = reader.readCells(field);
  if (cells.length === 0) {
    return null;
  }
  const [firstPart, ...otherParts] = cells.map(cell =>
    cell.split(VALUE_SEPARATOR)[0].trim(),
  );
  if (cells[0].includes(VALUE_SEPARATOR)) {
    reader.addWarning('several_values', field, firstPart);
  }
  const textAfterStreet = firstPart.split(/[,\n]/).slice(1).join(' ');
  const newParts = otherParts.filter(
    part => !containsWords(textAfterStreet, part),
  );
  return [firstPart, ...newParts].filter(Boolean).join(', ') || null;
}

function readCustomer(reader: RecordReader) {
  const name = readName(reader);
  const phone = readContact(reader, 'phone', PHONE_SEPARATOR, PHONE_LABEL);
  const email = readContact(reader, 'email', EMAIL_SEPARATOR, EMAIL_WRAPPER);
  if (name === null) {
    reader.addError('missing_name');
  } else if (phone === null && email === null) {
    reader.addError('missing_contact');
  } else if (phone !== null && isShortenedNumber(phone)) {
    reader.addError('shortened_number', 'phone', phone);
  }
  return {
    name,
    type:
      reader.readKeyword('type', findType, 'unknown_type') ??
      reader.settings.customerType,
    phone,
    email,
    site_address: readAddress(reader, 'site_address'),
    billing_address: readAddress(reader, 'billing_address'),
    roof_type: reader.readText('roof_type'),
    monthly_kwh: reader.readNumber('monthly_kwh'),
    archived_at: reader.readArchiveTime(),
  };
}

function listContactKeys(
  { phone, email }: RowIdentity,
  digitCount: number,
): string[] {
  return [
    phone?.replace(/\D/g, '').slice(-digitCount) ?? '',
    email?.toLowerCase() ?? '',
  ].filter(Boolean);
}

/** A customer has one site, so a duplicate has the same name, phone or email, and site. A blank site equals any site. */
function buildCustomerKeys(customer: RowIdentity): IdentityKeys {
  const name = normalizeLabel(customer.name);
  const site = normalizeLabel(customer.site_address ?? '');
  const namedContacts = listContactKeys(customer, NAMED_PHONE_DIGIT_COUNT);
  const buildKeys = (...sites: string[]) =>
    sites.flatMap(siteKey =>
      namedContacts.map(contact => `${name}/${siteKey}/${contact}`),
    );
  const similarityKeys = listContactKeys(customer, PHONE_DIGIT_COUNT);
  return {
    indexKeys: [...buildKeys(site, '*'), ...similarityKeys],
    duplicateKeys: site === '' ? buildKeys('*') : buildKeys(site, ''),
    similarityKeys,
  };
}

export const CUSTOMER_TABLE: TableDefinition<ImportedCustomer> = {
  fields: CUSTOMER_FIELDS,
  requiredColumns: [
    {
      fields: ['name', 'first_name', 'last_name', 'company'],
      code: 'missing_name_column',
    },
    { fields: ['phone', 'email'], code: 'missing_contact_column' },
  ],
  schema: customerSchema,
  readRow: readCustomer,
  buildIdentityKeys: buildCustomerKeys,
  duplicateCode: 'duplicate_row',
};
