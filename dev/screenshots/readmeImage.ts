import path from 'node:path';
import sharp from 'sharp';
import type { StaffKey } from '../demo/staff';
import { ROOT_DIRECTORY } from '../servers/apiServer';
import type { Samples } from './samples';
import { queueInsert } from './scenarios';
import { listScreens } from './screens';
import type { Tour } from './Tour';
import type { TourPage } from './TourPage';
import { DEVICES, PHONE } from './variants';

const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'docs/images/screens.png');
const HIGH_DENSITY = { deviceScaleFactor: 2 };
const SAFE_AREA_INSETS = { top: 40, bottom: 14 };

const STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 32px; background: #dfe6f1; }
  div { position: relative; display: flex; }
  div::after { content: ''; position: absolute; inset: 17px 150px auto; height: 26px; border-radius: 13px; background: #05070b; }
  img { width: ${PHONE.width}px; border: 6px solid #05070b; border-radius: 44px; }`;

async function openPhone(tour: Tour, user: StaffKey): Promise<TourPage> {
  const app = await tour.openApp(user, DEVICES[0], HIGH_DENSITY);
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  return app;
}

/** Writes the README's strip of five screens. */
export async function writeReadmeImage(
  tour: Tour,
  samples: Samples,
): Promise<void> {
  const screens = listScreens(samples);
  async function openScreen(app: TourPage, name: string): Promise<void> {
    await app.openScreen(screens.find(screen => screen.name === name)!);
    await app.waitForContent();
  }
  async function captureScreen(app: TourPage, name: string): Promise<string> {
    await openScreen(app, name);
    const image = await app.page.screenshot();
    return `<div><img src="data:image/png;base64,${image.toString('base64')}"></div>`;
  }

  const admin = await openPhone(tour, 'maya');
  const dashboard = await captureScreen(admin, 'Dashboard');
  const project = await captureScreen(admin, 'ProjectDetail-overview');
  const invoice = await captureScreen(admin, 'InvoiceDetail');
  await admin.page.emulateMedia({ colorScheme: 'dark' });
  const report = await captureScreen(admin, 'Report-profitAndLoss');

  const technician = await openPhone(tour, 'diego');
  await openScreen(technician, 'TaskDetail');
  // Both of the task's thumbnails must be cached before the network goes.
  await technician.page.locator('img').nth(1).waitFor({ state: 'attached' });
  await technician.setOffline(true);
  await queueInsert(technician, 'task_notes', {
    task_id: samples.taskId,
    project_id: samples.projectId,
    body: 'East array is wired and tested.',
  });
  const task = await captureScreen(technician, 'TaskDetail');

  const page = await tour.browser.newPage(HIGH_DENSITY);
  await page.setContent(
    `<!doctype html><style>${STYLE}</style>${dashboard}${project}${task}${invoice}${report}`,
  );
  await sharp(await page.locator('body').screenshot())
    .png({ palette: true, dither: 0 })
    .toFile(IMAGE_PATH);
  await Promise.all([
    admin.page.close(),
    technician.page.close(),
    page.close(),
  ]);
}
