import { randomUUID } from 'node:crypto';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { AppPage } from '../../dev/browser/AppPage';
import { watchConsoleErrors } from '../../dev/browser/consoleErrors';
import { ApiCompany } from '../../dev/demo/ApiCompany';
import type { ApiUser } from '../../dev/demo/ApiUser';

interface Fixtures {
  apiUrl: string;
  /** A new company in USD and UTC, with a tax rate of 10%. */
  company: ApiCompany;
  /** Opens the app in a browser context of its own, signed in as user if there is one. A console error fails the test. */
  openApp(user?: ApiUser, options?: BrowserContextOptions): Promise<AppPage>;
}

export const test = base.extend<Fixtures>({
  apiUrl: process.env.API_URL ?? '',
  company: async ({ apiUrl }, provide) => {
    await provide(
      await ApiCompany.setUp(
        apiUrl,
        `${randomUUID().slice(0, 8)}.example.com`,
        { name: 'Ridgeline Solar', currency: 'USD', tax_rate: '10' },
      ),
    );
  },
  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      watchConsoleErrors(page, message => consoleErrors.push(message));
      await page.goto(process.env.PREVIEW_URL!);
      const app = new AppPage(page);
      if (user) {
        await app.signIn(user.row.email);
      }
      return app;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
