import { advanceTime, startClient } from '../support';
import { listCustomerNames } from './helpers';

test("the socket's first message is the access token", async () => {
  const { client, server } = await startClient();

  expect(server.sockets.receivedMessages).toEqual([
    JSON.stringify({ access_token: client.api.tokens.access_token }),
  ]);
});

test('a burst of live messages causes one pull', async () => {
  const { client, server } = await startClient();
  const previousCount = server.countRequests('GET /sync');

  server.database.putRows({ customers: [{ name: 'A' }, { name: 'B' }] });
  await advanceTime();

  expect(await listCustomerNames(client)).toEqual(['A', 'B']);
  expect(server.countRequests('GET /sync')).toBe(previousCount + 1);
});

test('the app polls every 30 seconds while the socket is down', async () => {
  const { server } = await startClient();
  server.sockets.isAccepting = false;
  server.sockets.closeConnections();
  const previousCount = server.countRequests('GET /sync');

  await advanceTime(29_999);
  expect(server.countRequests('GET /sync')).toBe(previousCount);

  await advanceTime(60_001);
  expect(server.countRequests('GET /sync')).toBe(previousCount + 3);
});

test('an open socket replaces the 30 second poll', async () => {
  const { server } = await startClient();
  const expected = server.countRequests('GET /sync');

  await advanceTime(90_000);

  expect(server.countRequests('GET /sync')).toBe(expected);
});

test('a closed socket reconnects and pulls what it missed', async () => {
  const { client, server } = await startClient();
  server.sockets.closeConnections();
  server.database.putRow('customers', { name: 'A' });

  await advanceTime(1000);

  expect(server.sockets.openCount).toBe(1);
  expect(await listCustomerNames(client)).toEqual(['A']);
});

test('a socket that dies without a close event is backed by a poll within two minutes', async () => {
  const { client, server } = await startClient();
  server.sockets.dropConnections();
  server.database.putRow('customers', { name: 'A' });

  await advanceTime(120_000);

  expect(await listCustomerNames(client)).toEqual(['A']);
});

test('an ended session has no socket and sends no request', async () => {
  const { client, server, sessionManager } = await startClient();
  await sessionManager.endSession(client, 'requested');
  await advanceTime();
  const expected = server.requests.length;

  await advanceTime(300_000);

  expect(server.sockets.openCount).toBe(0);
  expect(server.requests).toHaveLength(expected);
});
