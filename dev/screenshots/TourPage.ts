import { expect, type Page, type Request } from '@playwright/test';
import { en } from '../../src/i18n/locales/en';
import { AppPage } from '../browser/AppPage';
import { DEMO_PASSWORD } from '../demo/ApiCompany';
import type { Screen } from './screens';

export const TIMEOUT_MS = 60_000;

/** Drives a preview by route, in the language of messages. */
export class TourPage extends AppPage {
  private readonly pendingRequests = new Set<Request>();

  constructor(
    page: Page,
    readonly messages = en,
  ) {
    super(page);
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  override async signIn(email: string): Promise<void> {
    const inputs = this.page.locator('input');
    await inputs.first().fill(email);
    await inputs.last().fill(DEMO_PASSWORD);
    await inputs.last().press('Enter');
    await this.page.getByRole('navigation').waitFor();
    await this.waitForContent();
  }

  /** Returns the screens whose routes are registered for the current user. Call it while a tab is open. */
  async filterRegistered(screens: Screen[]): Promise<Screen[]> {
    await this.page.getByRole('button').first().waitFor();
    const routeNames = await this.page.evaluate(() =>
      window.automation.listRouteNames(),
    );
    return screens.filter(screen => routeNames.includes(screen.routeName));
  }

  async openScreen(screen: Screen): Promise<void> {
    await this.page.evaluate(
      ({ routeName, params }) => window.automation.openRoute(routeName, params),
      screen,
    );
    if (screen.buttonName) {
      await this.pressButton(screen.buttonName);
    }
  }

  /** Waits until no skeleton, spinner or request is left. */
  async waitForContent(): Promise<void> {
    const { common, reports } = this.messages;
    const indicators = this.page.locator(
      `[aria-label="${common.loading}"], [aria-label="${reports.calculating}"]`,
    );
    const countPendingLoads = async () => {
      await this.waitForIdle();
      return this.pendingRequests.size + (await indicators.count());
    };
    await expect.poll(countPendingLoads, { timeout: TIMEOUT_MS }).toBe(0);
  }

  waitForIdle(): Promise<void> {
    return this.page.evaluate(() => window.automation.waitForIdle());
  }

  async hasText(text: string): Promise<boolean> {
    return (await this.getText(text).count()) > 0;
  }
}
