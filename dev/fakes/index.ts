export type { RowsByTable } from './FakeDatabase';
export { FakeDevice } from './FakeDevice';
export { FAKE_SERVER_URL, FakeServer } from './FakeServer';
export { FAKE_PASSWORD } from './FakeSessions';
export { HttpError } from './FakeTransport';
export { buildRow } from './rows';
