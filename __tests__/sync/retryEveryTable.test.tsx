import { buildInsert, createId } from '../../src/services/sync';
import { getObjectFields, getTableFields, zTableName } from '../../src/types';
import { saveChanges } from '../support';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import { pressButton } from '../support/controls';

const SAMPLE_VALUES = {
  Answer: 'pass',
  Currency: 'EUR',
  Email: 'nora@example.com',
  Latitude: '40',
  LocalDate: '2027-03-01',
  Longitude: '-105',
  Name: 'Name',
  Phone: '303-555-0142',
  Signature: 'M1 1L9 9',
  Text: 'Text',
  TimeZone: 'UTC',
  Timestamp: '2027-03-01T08:00:00.000000Z',
  boolean: true,
  integer: 2,
};

function buildSampleValue({ typeName, items, enumValues, isDecimal }) {
  if (items) {
    return [buildSampleValue(items)];
  }
  if (typeName === 'Id') {
    return createId();
  }
  return isDecimal
    ? '2.5'
    : (enumValues?.[0] ??
        SAMPLE_VALUES[typeName] ??
        buildWritableValues(getObjectFields(typeName)));
}

function buildWritableValues(schemas) {
  const writableEntries = Object.entries(schemas).filter(
    ([, schema]) => !schema.isReadOnly,
  );
  return Object.fromEntries(
    writableEntries.map(([field, schema]) => [field, buildSampleValue(schema)]),
  );
}

test('the editor returns every writable field of every table unchanged', async () => {
  const { client, server } = await renderApp({ role: 'hr' });
  const inserts = zTableName.options.map(table => {
    const schemas = getTableFields(table);
    return buildInsert(table, {
      ...(schemas.project_id && { project_id: createId() }),
      ...buildWritableValues(schemas),
    });
  });
  server.rejectChanges('internal_error');

  for (const insert of inserts) {
    await runAndFlush(() => saveChanges(client, insert));
    await navigateTo('SyncRetry', { groupId: insert.row.id });
    await pressButton('Retry');
  }

  const pushedRows = server.requests.flatMap(
    ({ body }) => body?.changes?.[0].row ?? [],
  );
  expect(pushedRows).toEqual(inserts.flatMap(({ row }) => [row, row]));
});
