import type { Page } from '@playwright/test';
import { en } from '../../src/i18n/locales/en';
import { AppPage } from '../browser/AppPage';
import { DEMO_PASSWORD } from '../demo/ApiCompany';
import type { Screen } from './screens';

/** Drives a preview by route, in the language of messages. */
export class TourPage extends AppPage {
  constructor(
    page: Page,
    readonly messages = en,
  ) {
    super(page);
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
    await this.waitForIdle();
  }

  /** Waits until no skeleton or spinner is left. */
  async waitForContent(): Promise<void> {
    const { common, reports } = this.messages;
    const indicators = this.page.locator(
      `[aria-label="${common.loading}"], [aria-label="${reports.calculating}"]`,
    );
    while ((await indicators.count()) > 0) {
      await indicators.first().waitFor({ state: 'detached' });
      await this.waitForIdle();
    }
  }

  waitForIdle(): Promise<void> {
    return this.page.evaluate(() => window.automation.waitForIdle());
  }

  async hasText(text: string): Promise<boolean> {
    return (await this.getText(text).count()) > 0;
  }
}
