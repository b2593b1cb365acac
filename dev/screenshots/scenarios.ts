import { randomUUID } from 'node:crypto';
import { buildInsert } from '../../src/services/sync/changeBuilders';
import type { Row, TableName } from '../../src/types';
import { buildEmail } from '../demo/ApiCompany';
import { EMAIL_DOMAIN } from '../demo/seedDemo';
import { STAFF, type StaffKey } from '../demo/staff';
import type { Samples } from './samples';
import { listScreens, SIGNED_OUT_SCREENS, type Screen } from './screens';
import type { TourPage } from './TourPage';

/** A role or a state of the app. */
export interface Scenario {
  name: string;
  /** A demo user, or the admin of a company with no data. Without it, nobody signs in. */
  user?: StaffKey | 'newAdmin';
  /** What the screens show in place of their content. */
  expectedState?: 'loading' | 'error' | 'forbidden';
  expectsConsoleErrors?: boolean;
  /** Puts the app in the state, and returns the screens to open. */
  prepare(app: TourPage, samples: Samples): Promise<Screen[]>;
}

export const EMPTY_EMAIL_DOMAIN = 'empty.example';

const ROLE_USERS = [
  'maya',
  'priya',
  'diego',
  'sam',
  'omar',
  'lena',
  'hana',
] as const;

/** These read tables that the dashboard has not loaded. */
const LAZY_SCREENS =
  /^(TemplateList|Accounting-expenses|ItemDetail|TicketDetail)$/;
const OFFLINE_SCREENS =
  /^(Dashboard|Customers|InvoiceDetail|Sync|Settings|UserList|InviteUser|AuditLog)$/;

export function getEmail(user: NonNullable<Scenario['user']>): string {
  return user === 'newAdmin'
    ? buildEmail(STAFF.maya.name, EMPTY_EMAIL_DOMAIN)
    : buildEmail(STAFF[user].name, EMAIL_DOMAIN);
}

function selectScreens(samples: Samples, pattern: RegExp): Screen[] {
  return listScreens(samples).filter(screen => pattern.test(screen.name));
}

function referencesSample({ params = {} }: Screen, samples: Samples): boolean {
  return Object.values(params).some(value =>
    Object.values(samples).includes(value),
  );
}

export function queueInsert<Table extends TableName>(
  app: TourPage,
  table: Table,
  values: Partial<Row<Table>>,
): Promise<void> {
  return app.page.evaluate(
    change => window.automation.saveChanges([change]),
    buildInsert(table, values),
  );
}

export const SCENARIOS: Scenario[] = [
  ...ROLE_USERS.map((user): Scenario => ({
    name: STAFF[user].role,
    user,
    prepare: (app, samples) => app.filterRegistered(listScreens(samples)),
  })),
  {
    name: 'signed-out',
    prepare: app => app.filterRegistered(SIGNED_OUT_SCREENS),
  },
  {
    name: 'no-server',
    async prepare(app) {
      await app.page.getByRole('button').first().waitFor();
      await app.page.evaluate(() => window.automation.clearServerUrl());
      await app.waitForIdle();
      return app.filterRegistered(SIGNED_OUT_SCREENS);
    },
  },
  {
    name: 'empty',
    user: 'newAdmin',
    prepare: (app, samples) =>
      app.filterRegistered(
        listScreens(samples).filter(
          screen => !referencesSample(screen, samples),
        ),
      ),
  },
  {
    name: 'loading',
    user: 'maya',
    expectedState: 'loading',
    async prepare(app, samples) {
      await app.page.evaluate(() => window.automation.stallStorageReads());
      return selectScreens(samples, LAZY_SCREENS);
    },
  },
  {
    name: 'error',
    user: 'maya',
    expectedState: 'error',
    expectsConsoleErrors: true,
    async prepare(app) {
      await app.page.route('**/audit-logs*', route =>
        route.fulfill({
          status: 500,
          json: { code: 'internal_error', message: 'Injected failure' },
        }),
      );
      return [
        { name: 'AuditLog', routeName: 'AuditLog' },
        // Without its params, the screen throws while it renders.
        { name: 'ProjectDetail', routeName: 'ProjectDetail' },
      ];
    },
  },
  {
    name: 'storage-failure',
    user: 'maya',
    expectsConsoleErrors: true,
    async prepare(app) {
      await app.page.evaluate(() => window.automation.failStorageReads());
      // When a table cannot be read, the app downloads the replica again.
      return [{ name: 'InitialSync', routeName: 'TemplateList' }];
    },
  },
  {
    name: 'offline',
    user: 'maya',
    async prepare(app, samples) {
      await app.setOffline(true);
      await queueInsert(app, 'customers', {
        name: 'Abigail Stone',
        type: 'lead',
      });
      return selectScreens(samples, OFFLINE_SCREENS);
    },
  },
  {
    name: 'rejected',
    user: 'omar',
    async prepare(app, { itemId, projectId }) {
      await queueInsert(app, 'stock_movements', {
        type: 'issue',
        item_id: itemId,
        project_id: projectId,
        qty: '5000',
        at: new Date().toISOString(),
      });
      const buttonName = app.messages.sync.error.editAndRetry;
      return [
        { name: 'SyncRetry', routeName: 'Sync', buttonName },
        { name: 'Sync-rejected', routeName: 'Sync' },
      ];
    },
  },
  {
    name: 'deleted',
    user: 'maya',
    async prepare(_, samples) {
      const unknownIds = Object.fromEntries(
        Object.keys(samples).map(key => [key, randomUUID()]),
      ) as Samples;
      return selectScreens(unknownIds, /Detail(-overview)?$/);
    },
  },
  {
    name: 'not-allowed',
    user: 'sam',
    expectedState: 'forbidden',
    prepare: async (_, samples) =>
      selectScreens(samples, /^(Report-profitAndLoss|Import-items)$/),
  },
];
