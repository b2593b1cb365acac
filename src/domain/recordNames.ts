const NAME_FIELDS = [
  'name',
  'title',
  'subject',
  'label',
  'serial_number',
  'number',
  'opening_number',
];

/** Returns the name, title or number of a row of any table, if it has one. */
export function getRecordName(
  row: Readonly<Record<string, unknown>> | undefined,
): string | undefined {
  return NAME_FIELDS.map(field => row?.[field]).find(
    value => typeof value === 'string',
  );
}
