import {
  advanceTime,
  buildRow,
  createFixture,
  restoreClient,
  signInDevice,
} from '../support';
import { listCustomerNames, readStorageText } from './helpers';

const PAGE_DELAY_MS = 1000;
const NAMES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
const customers = NAMES.map(name => buildRow('customers', { name }));

/** Returns a device that has stored the first two pages, which hold customers A to C. */
async function startFirstPull() {
  const { server, user } = createFixture({ rows: { customers } });
  server.database.pageSize = 2;
  server.delayMs = PAGE_DELAY_MS;
  const fixture = await signInDevice(server, user);
  await advanceTime(2 * PAGE_DELAY_MS);
  expect(readStorageText(fixture.device)).toContain(customers[0].id);
  return fixture;
}

const finishFirstPull = () => advanceTime(10 * PAGE_DELAY_MS);

test('a row that changes during the first pull ends in its latest state', async () => {
  const { client, server } = await startFirstPull();

  server.database.putRow('customers', { id: customers[0].id, name: 'Z' });
  await finishFirstPull();

  expect(await listCustomerNames(client)).toEqual([...NAMES.slice(1), 'Z']);
});

test('a row that is deleted during the first pull leaves the storage', async () => {
  const { server, device } = await startFirstPull();

  server.database.deleteRow('customers', customers[0].id);
  await finishFirstPull();

  expect(readStorageText(device)).not.toContain(customers[0].id);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a first pull that is killed after %i more writes resumes with every row',
  async writeCount => {
    const { device } = await startFirstPull();
    device.storage.remainingWriteCount = writeCount;
    await finishFirstPull();

    const client = await restoreClient(device.killProcess());
    await finishFirstPull();

    expect(await listCustomerNames(client)).toEqual(NAMES);
  },
);
