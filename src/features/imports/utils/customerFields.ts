import type { FieldDefinition } from './columns';
import { listFieldAliases, parseAliases } from './locales';

/** The aliases of each part of an address, in postal order. */
const ADDRESS_PARTS = [
  'address, address 1 - formatted, address line 1, address 1, street address, street, street 1, dirección, adresse',
  'address line 2, address 2, street 2',
  'address line 3',
  'address line 4',
  'city, town, suburb, ciudad, población, ville',
  'state, region, province, county, state/province, provincia',
  'zip, zip code, postal code, postcode, zip/postal code, code, código postal, code postal',
  'country, país, pays',
].map(parseAliases);

/** Returns one alias group per address part. Zoho calls the postal code "Billing Code", but "Code" alone is no address. */
function buildAddressAliases(
  field: 'site_address' | 'billing_address',
  aliases: string,
  prefixes: string[],
): string[][] {
  const [streetAliases, ...otherGroups] = ADDRESS_PARTS.map(parts =>
    prefixes
      .flatMap(prefix => parts.map(part => prefix + part))
      .filter(alias => alias !== 'code'),
  );
  return [
    [...listFieldAliases(field, aliases), ...streetAliases],
    ...otherGroups,
  ];
}

export const CUSTOMER_FIELDS: readonly FieldDefinition[] = [
  {
    field: 'name',
    kind: 'text',
    aliasGroups: [
      [
        ...parseAliases(
          'display name, customer full name, customer, customer name, client name',
        ),
        ...listFieldAliases(
          'name',
          'contact name, full name, client, cliente, nombre completo, nom complet',
        ),
      ],
    ],
  },
  {
    field: 'first_name',
    kind: 'text',
    aliasGroups: [parseAliases('first name, given name, forename, prénom')],
  },
  {
    field: 'last_name',
    kind: 'text',
    aliasGroups: [
      parseAliases(
        'last name, family name, surname, apellido, apellidos, nom de famille',
      ),
    ],
  },
  {
    field: 'company',
    kind: 'text',
    aliasGroups: [
      parseAliases(
        'company name, company, organization name, business name, empresa, société, entreprise',
      ),
    ],
  },
  {
    field: 'phone',
    kind: 'multiColumn',
    aliasGroups: [
      listFieldAliases(
        'phone',
        'phone number, phone numbers, phone no, main phone, main phone #s, phone 1 - value, phone 1, telephone number, tel, contact number',
      ),
      parseAliases(
        'mobile, mobile phone, mobile number, mobile phone #s, mobile no, cell, cell phone, móvil, celular, portable',
      ),
      parseAliases(
        'work phone, work phone #s, business phone, phone 2 - value, phone 2',
      ),
      parseAliases('home phone, home phone #s'),
    ],
  },
  {
    field: 'email',
    kind: 'multiColumn',
    aliasGroups: [
      listFieldAliases(
        'email',
        'email address, emails, email id, main email, e-mail 1 - value, mail, correo electrónico, courriel, adresse e-mail',
      ),
      parseAliases('e-mail 2 - value'),
    ],
  },
  {
    field: 'site_address',
    kind: 'multiColumn',
    aliasGroups: buildAddressAliases('site_address', 'site, ship to', [
      ...parseAliases(
        'site, service, installation, property, shipping, ship, delivery, SA',
      ),
      '',
    ]),
  },
  {
    field: 'billing_address',
    kind: 'multiColumn',
    aliasGroups: buildAddressAliases(
      'billing_address',
      'bill to',
      parseAliases('billing, bill, invoice, mailing, PO'),
    ),
  },
  {
    field: 'type',
    kind: 'text',
    aliasGroups: [listFieldAliases('type', 'lead or customer')],
  },
  {
    field: 'roof_type',
    kind: 'text',
    aliasGroups: [listFieldAliases('roof_type', 'roof, tejado, toiture')],
  },
  {
    field: 'monthly_kwh',
    kind: 'number',
    aliasGroups: [
      listFieldAliases(
        'monthly_kwh',
        'monthly usage, kWh per month, kWh/month',
      ),
    ],
  },
  {
    field: 'archived_at',
    kind: 'text',
    aliasGroups: [listFieldAliases('archived_at', 'is archived')],
  },
];
