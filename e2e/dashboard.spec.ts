import { randomUUID } from 'node:crypto';
import { DEMO_LOGINS } from '../dev/demo/seedDemo';
import type { Role } from '../src/types';
import { expect, test } from './support/fixtures';

test('Acceptance check 1: Company setup', async ({ openApp }) => {
  const app = await openApp();

  await app.setUpCompany(`maya@${randomUUID()}.example.com`);

  await expect(app.getText('Ridgeline Solar · Admin')).toBeVisible();
  for (const expected of [
    'Active projects: 0',
    'Overdue tasks: 0',
    'Low-stock items: 0',
    'Open tickets: 0',
    'Receivables due: $0, Nothing overdue',
    'Revenue this month: $0, 0 invoices',
  ]) {
    await expect(app.getControl('button', expected)).toBeVisible();
  }
});

const EXPECTED_DEMO_BUTTONS: Record<Role, (string | RegExp)[]> = {
  admin: [
    /^Revenue this month: \$[1-9]/,
    'Active projects: 9',
    /Diego · Whitfield residence.*On site/,
  ],
  project_manager: ['Overdue tasks: 3', /^Isabel Romero/],
  technician: [/^Panels and DC wiring.*3 of 5 steps/],
  sales: ['Open tickets: 4', /^Prairie View Church.*Follow up/],
  store: ['Low-stock items: 4', /^Peak Electrical/],
  accountant: ['Draft invoices: 2', /^Flatirons Brewing.*Overdue/],
  hr: ['Pending leave: 2', /^1 person not marked yet/],
};

test('each role of the demo company signs in to its own dashboard', async ({
  openApp,
}) => {
  test.slow();

  for (const [role, buttonNames] of Object.entries(EXPECTED_DEMO_BUTTONS)) {
    await test.step(role, async () => {
      const app = await openApp();
      await app.signIn(DEMO_LOGINS.find(login => login.role === role)!.email);
      for (const expected of buttonNames) {
        await expect(app.getControl('button', expected)).toBeVisible();
      }
      await app.page.close();
    });
  }
});
