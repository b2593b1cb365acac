import { screen } from '@testing-library/react-native';
import { createId } from '../../src/services/sync';
import type { AuditLog } from '../../src/types';
import { buildRow, HttpError } from '../support';
import { pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

const author = buildRow('users', { name: 'Priya Nair' });
const project = buildRow('projects', {
  name: 'Whitfield residence',
  override_reason: 'Customer waived the tour',
});

function buildEntry(values: Partial<AuditLog>): AuditLog {
  return {
    id: createId(),
    entity: 'projects',
    entity_id: project.id,
    action: 'update',
    user_id: author.id,
    at: '2027-03-10T09:00:00Z',
    fields: [],
    ...values,
  };
}

const deletion = buildEntry({
  entity: 'customers',
  entity_id: createId(),
  action: 'delete',
});
const override = buildEntry({ action: 'override' });

async function openAuditLog(
  getPage: (query: Record<string, string | null>) => object,
) {
  const { server } = await renderApp({
    rows: { users: [author], projects: [project] },
  });
  server.setRoute('GET /audit-logs', ({ query }) => getPage(query));
  await navigateTo('AuditLog');
  await runAndFlush();
  return server;
}

test.each([
  ['a delete', deletion, 'Priya Nair deleted a customer'],
  ['an override', override, 'Priya Nair completed a project with open tasks'],
  ["an override's reason", override, 'Reason: Customer waived the tour'],
  [
    "an edit's record",
    buildEntry({ fields: ['budget'] }),
    'Whitfield residence',
  ],
  [
    "an edit's fields",
    buildEntry({ fields: ['budget', 'target_date'] }),
    /Budget, Target date$/,
  ],
])('shows %s in plain words', async (_, entry, expected) => {
  await openAuditLog(() => ({ rows: [entry] }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('sends the chosen record type and user', async () => {
  const server = await openAuditLog(() => ({ rows: [] }));

  await pressControl('checkbox', 'Record type');
  await pressControl('radio', 'Customer');
  await pressControl('checkbox', 'User');
  await pressControl('radio', 'Priya Nair');

  expect(server.requests.at(-1)?.query).toEqual({
    entity: 'customers',
    user_id: author.id,
  });
});

test('appends the next page at the end of the list', async () => {
  await openAuditLog(({ cursor }) =>
    cursor ? { rows: [override] } : { rows: [deletion], next_cursor: 'page-2' },
  );

  expect(screen.getAllByText(/^Priya Nair/)).toHaveLength(2);
});

test('loads on Retry after the server was unreachable', async () => {
  const server = await openAuditLog(() => {
    throw new HttpError(503, 'unavailable');
  });
  server.setRoute('GET /audit-logs', () => ({ rows: [deletion] }));

  await pressButton('Retry');

  expect(screen.getByText('Priya Nair deleted a customer')).toBeOnTheScreen();
});
