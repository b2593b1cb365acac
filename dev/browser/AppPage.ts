import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../demo/ApiCompany';

type Name = string | RegExp;

/** Drives one phone's preview. Locators match whole names, on the screen in front. */
export class AppPage {
  constructor(readonly page: Page) {}

  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  /** Sheets and dialogs come last in the page, so their buttons take precedence. */
  pressButton(name: Name): Promise<void> {
    return this.getControl('button', name).last().click();
  }

  openTab(name: string): Promise<void> {
    return this.getControl('tab', name).click();
  }

  fillField(label: string, value: string): Promise<void> {
    return this.getControl('textbox', label).fill(value);
  }

  async selectOption(label: string, optionLabel: string): Promise<void> {
    await this.getControl('combobox', label).selectOption({
      label: optionLabel,
    });
  }

  async pickRecord(label: string, recordName: string): Promise<void> {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.page
      .getByRole('dialog')
      .getByRole('radio', { name: recordName })
      .click();
  }

  /** value is YYYY-MM-DD, or HH:mm for a time. */
  async pickDate(label: string, value: string): Promise<void> {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.page.getByRole('dialog').locator('input').last().fill(value);
    await this.pressButton('Done');
  }

  async signIn(email: string): Promise<void> {
    await this.fillField('Email', email);
    await this.fillField('Password', DEMO_PASSWORD);
    await this.pressButton('Sign in');
    await this.page.getByRole('navigation').waitFor();
  }

  async setUpCompany(email: string) {
    await this.pressButton('Set up a company');
    await this.fillField('Company name', 'Ridgeline Solar');
    await this.fillField('Tax rate', '10');
    await this.fillField('Your name', 'Maya Ortiz');
    await this.fillField('Email', email);
    await this.fillField('New password', DEMO_PASSWORD);
    await this.pressButton('Create company');
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  /** Reloads the preview. Like an installed app, its own files load while it is offline. */
  async restartApp(): Promise<void> {
    // Chromium treats a page served by a route handler as public, and asks before it opens a loopback socket.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.route(/:\d+\/(|main\.js|fonts\/.*)$/, async route => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        contentType: response.headers.get('content-type') ?? undefined,
        body: Buffer.from(await response.arrayBuffer()),
      });
    });
    await this.page.reload();
  }

  /** Presses a button that opens the share sheet, and returns the shared file. */
  async readSharedFile(buttonName: Name): Promise<Buffer> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return readFile(await download.path());
  }
}
