/**
 * npm run screenshots -- [scenario ...] [variant ...] [Screen ...] [readme]
 *
 * A capitalised argument selects the screens whose names start with it. With no argument, all is captured.
 */
import '../loadEnvironment';
import { chromium } from '@playwright/test';
import { Semaphore } from 'async-mutex';
import type { Language } from '../../src/types';
import { findChromium } from '../browser/chromium';
import { ApiCompany } from '../demo/ApiCompany';
import { EMAIL_DOMAIN, seedDemo } from '../demo/seedDemo';
import { STAFF } from '../demo/staff';
import { startApiServer } from '../servers/apiServer';
import { startPreviewServer } from '../servers/previewServer';
import { addLongData } from './longData';
import { writeReadmeImage } from './readmeImage';
import { findSamples, type Samples } from './samples';
import { EMPTY_EMAIL_DOMAIN, type Scenario } from './scenarios';
import { parseSelection, type Selection } from './selection';
import { OUTPUT_DIRECTORY, Tour } from './Tour';

const PARALLEL_PAGE_COUNT = 3;
const LOCAL_HOUR = 11;

/** Returns a time zone where it is LOCAL_HOUR now, so that the demo's crew is at work. */
function getDaytimeZone(): string {
  const hoursWest = new Date().getUTCHours() - LOCAL_HOUR;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** Signs in on each call, because a whole tour outlasts an access token. */
async function getCompany(
  apiUrl: string,
  emailDomain = EMAIL_DOMAIN,
): Promise<ApiCompany> {
  return (await ApiCompany.find(apiUrl, emailDomain))!;
}

async function setLanguage(
  apiUrl: string,
  { user }: Scenario,
  language: Language,
): Promise<void> {
  const apiUser =
    user === 'newAdmin'
      ? (await getCompany(apiUrl, EMPTY_EMAIL_DOMAIN)).admin
      : user && (await (await getCompany(apiUrl)).findUser(STAFF[user].name));
  await apiUser?.updateRow('users', apiUser.id, { language });
}

async function captureSelection(
  tour: Tour,
  apiUrl: string,
  selection: Selection,
): Promise<void> {
  await seedDemo(apiUrl, getDaytimeZone());
  await ApiCompany.setUp(apiUrl, EMPTY_EMAIL_DOMAIN, {
    name: 'Daybreak Solar',
    currency: 'USD',
    tax_rate: '10',
  });
  const demoSamples = await findSamples((await getCompany(apiUrl)).admin);
  if (selection.hasReadmeImage) {
    await writeReadmeImage(tour, demoSamples);
  }
  let longSamples: Samples | undefined;
  const semaphore = new Semaphore(PARALLEL_PAGE_COUNT);
  for (const device of selection.devices) {
    if (device.hasLongData) {
      longSamples ??= await addLongData(await getCompany(apiUrl), demoSamples);
    }
    const captureScenario = async (scenario: Scenario) => {
      await setLanguage(apiUrl, scenario, device.language);
      await tour.captureScenario(
        scenario,
        device,
        longSamples ?? demoSamples,
        selection.includesScreen,
      );
      console.log(
        `${scenario.name}: ${device.variants.map(({ name }) => name).join(', ')}`,
      );
    };
    await Promise.all(
      selection.scenarios.map(scenario =>
        semaphore
          .runExclusive(() => captureScenario(scenario))
          .catch(error => tour.errors.push(`${scenario.name}: ${error}`)),
      ),
    );
  }
}

async function main(): Promise<void> {
  const selection = parseSelection(process.argv.slice(2));
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-lcd-text', '--font-render-hinting=none'],
  });
  const apiServer = await startApiServer({
    address: '127.0.0.1:0',
    isTemporary: true,
  });
  const previewServer = await startPreviewServer(apiServer.url, 0);
  const tour = new Tour(browser, previewServer.url);
  try {
    await captureSelection(tour, apiServer.url, selection);
  } finally {
    await browser.close();
    await Promise.all([previewServer.stop(), apiServer.stop()]);
  }
  console.log(`Wrote ${tour.imageCount} images to ${OUTPUT_DIRECTORY}`);
  if (tour.errors.length > 0) {
    throw new Error(tour.errors.join('\n'));
  }
}

main().catch(error => {
  console.error(error);
  process.exit(1);
});
