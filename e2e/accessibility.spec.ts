import AxeBuilder from '@axe-core/playwright';
import { ApiCompany } from '../dev/demo/ApiCompany';
import { EMAIL_DOMAIN } from '../dev/demo/seedDemo';
import { findSamples, type Samples } from '../dev/screenshots/samples';
import { getEmail, SCENARIOS } from '../dev/screenshots/scenarios';
import { listScreens } from '../dev/screenshots/screens';
import { TourPage } from '../dev/screenshots/TourPage';
import { MIN_TARGET_SIZE } from '../src/theme/spacing';
import { expect, test } from './support/fixtures';

/** Together, these scenarios open each screen once. */
const SCREEN_PATTERNS: Record<string, RegExp> = {
  admin: /./,
  technician: /^(Dashboard|MyTasks|TaskDetail|MaterialUsageForm)$/,
  rejected: /./,
  'signed-out': /./,
  'no-server': /./,
};

/** A chart is one image to assistive technology, so its inert pressable is no control. */
const CONTROL_SELECTOR =
  'button, input, textarea, select, [tabindex="0"]:not([role="img"] *)';

/** axe's rules include that every control has a name. */
async function listSeriousViolations({ page }: TourPage) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode() // The preview has no frames, and this mode opens no extra page.
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

function listControlDefects({ page }: TourPage) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap(control => {
        const name = control.ariaLabel ?? control.textContent;
        if (control.matches('div:not([role])')) {
          return `"${name}" has no role`;
        }
        // A switch's label toggles it too, so its target is their row.
        const target =
          control.role === 'switch'
            ? control.parentElement!.parentElement!
            : control;
        const { width, height } = target.getBoundingClientRect();
        return Math.round(Math.min(width, height)) < minSize
          ? `"${name}" measures ${width} × ${height} dp`
          : [];
      }),
    MIN_TARGET_SIZE,
  );
}

test.describe.configure({ timeout: 300_000 });

let samples: Samples;

test.beforeAll(async () => {
  const company = await ApiCompany.find(process.env.API_URL!, EMAIL_DOMAIN);
  samples = await findSamples(company!.admin);
});

for (const { name, user, prepare } of SCENARIOS.filter(
  scenario => scenario.name in SCREEN_PATTERNS,
)) {
  test(`the ${name} screens are accessible`, async ({ openApp }) => {
    const app = new TourPage((await openApp()).page);
    if (user) {
      await app.signIn(getEmail(user));
    }
    const screens = (await prepare(app, samples)).filter(screen =>
      SCREEN_PATTERNS[name].test(screen.name),
    );

    expect(screens).not.toEqual([]);
    for (const screen of screens) {
      await app.openScreen(screen);
      await app.waitForContent();
      const actual = [
        ...(await listSeriousViolations(app)),
        ...(await listControlDefects(app)),
      ];
      expect.soft(actual, screen.name).toEqual([]);
    }
  });
}

async function openDemoScreen(app: TourPage, screenName: string) {
  await app.openScreen(
    listScreens(samples).find(({ name }) => name === screenName)!,
  );
  await app.waitForContent();
}

test('a screen, a sheet and a dialog are accessible in the dark theme', async ({
  openApp,
}) => {
  const app = new TourPage(
    (await openApp(undefined, { colorScheme: 'dark' })).page,
  );
  await app.signIn(getEmail('maya'));
  expect.soft(await listSeriousViolations(app), 'Dashboard').toEqual([]);
  await openDemoScreen(app, 'TaskDetail');

  for (const buttonName of ['More actions', /Delete/]) {
    await app.pressButton(buttonName);
    await app.waitForContent();

    expect.soft(await listSeriousViolations(app), `${buttonName}`).toEqual([]);
  }
});

test('calendar days are at least 44 dp wide on a 320 dp phone', async ({
  openApp,
}) => {
  const viewport = { width: 320, height: 640 };
  const app = new TourPage((await openApp(undefined, { viewport })).page);
  await app.signIn(getEmail('hana'));

  for (const screenName of ['EmployeeDetail', 'Hr-attendance']) {
    await openDemoScreen(app, screenName);
    const day = await app.page
      .getByLabel(/^Mon, /)
      .first()
      .boundingBox();

    expect(day?.width, screenName).toBeGreaterThanOrEqual(44);
  }
});
