import path from 'node:path';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import { watchConsoleErrors } from '../browser/consoleErrors';
import { ROOT_DIRECTORY } from '../servers/apiServer';
import type { Samples } from './samples';
import { getEmail, type Scenario } from './scenarios';
import type { Screen } from './screens';
import { TIMEOUT_MS, TourPage } from './TourPage';
import { PHONE, type Device, type Variant } from './variants';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const MAX_IMAGE_HEIGHT = 1600;

/** Returns the height of the scrolling content that lies below the viewport. */
function measureOverflow(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Captures scenarios in one browser, and collects what goes wrong in them. */
export class Tour {
  readonly errors: string[] = [];
  imageCount = 0;

  constructor(
    readonly browser: Browser,
    private readonly previewUrl: string,
  ) {}

  async openApp(
    user: Scenario['user'],
    { locale, messages, fontScale }: Device,
    options?: BrowserContextOptions,
  ): Promise<TourPage> {
    const page = await this.browser.newPage({
      locale,
      viewport: PHONE,
      permissions: ['camera'],
      ...options,
    });
    page.setDefaultTimeout(TIMEOUT_MS);
    await page.goto(this.previewUrl);
    const app = new TourPage(page, messages);
    if (user) {
      await app.signIn(getEmail(user));
    }
    if (fontScale) {
      await page.evaluate(
        scale => window.automation.setFontScale(scale),
        fontScale,
      );
    }
    return app;
  }

  async captureScenario(
    scenario: Scenario,
    device: Device,
    samples: Samples,
    isSelected: (screen: Screen) => boolean,
  ): Promise<void> {
    const { expectedState } = scenario;
    const { common, errors } = device.messages;
    const app = await this.openApp(scenario.user, device);
    let screenName = 'setup';
    const reportError = (message: string) =>
      this.errors.push(
        `${scenario.name} ${screenName} (${device.locale}): ${message}`,
      );
    if (!scenario.expectsConsoleErrors) {
      watchConsoleErrors(app.page, reportError);
    }
    const screens = await scenario.prepare(app, samples);
    for (const screen of screens.filter(isSelected)) {
      screenName = screen.name;
      await app.openScreen(screen);
      if (expectedState !== 'loading') {
        await app.waitForContent();
      }
      const hasFailed = await app.hasText(common.failure.title);
      if (hasFailed !== (expectedState === 'error')) {
        reportError(`The error state is ${hasFailed ? 'shown' : 'missing'}`);
      }
      if (
        expectedState === 'forbidden' ||
        !(await app.hasText(errors.forbidden))
      ) {
        for (const variant of device.variants) {
          await this.captureVariant(
            app,
            variant,
            path.join(
              OUTPUT_DIRECTORY,
              scenario.name,
              variant.name,
              `${screen.name}.png`,
            ),
          );
        }
      }
    }
    await app.page.close();
  }

  /** Makes the viewport as tall as the screen's content, up to MAX_IMAGE_HEIGHT. */
  private async captureVariant(
    app: TourPage,
    { colorScheme, viewport }: Variant,
    imagePath: string,
  ): Promise<void> {
    await app.page.emulateMedia({ colorScheme });
    await app.page.setViewportSize(viewport);
    await app.waitForIdle();
    const overflow = await app.page.evaluate(measureOverflow);
    if (overflow > 0) {
      const height = Math.min(viewport.height + overflow, MAX_IMAGE_HEIGHT);
      await app.page.setViewportSize({ ...viewport, height });
      await app.waitForIdle();
    }
    await app.page.screenshot({ path: imagePath });
    this.imageCount++;
  }
}
