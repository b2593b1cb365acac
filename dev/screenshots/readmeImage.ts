import path from 'node:path';
import { ROOT_DIRECTORY } from '../servers/apiServer';
import type { Samples } from './samples';
import { queueInsert } from './scenarios';
import { listScreens } from './screens';
import type { Tour } from './Tour';
import type { TourPage } from './TourPage';
import { DEVICES, PHONE } from './variants';

const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'docs/images/screens.png');
const HIGH_DENSITY = { deviceScaleFactor: 2 };

const STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 32px; background: #dfe6f1; }
  img { width: ${PHONE.width}px; border: 6px solid #151b26; border-radius: 32px; }`;

/** Writes the README's strip of five screens. */
export async function writeReadmeImage(
  tour: Tour,
  samples: Samples,
): Promise<void> {
  const screens = listScreens(samples);
  async function captureScreen(app: TourPage, name: string): Promise<string> {
    await app.openScreen(screens.find(screen => screen.name === name)!);
    await app.waitForContent();
    const image = await app.page.screenshot();
    return `<img src="data:image/png;base64,${image.toString('base64')}">`;
  }

  const admin = await tour.openApp('maya', DEVICES[0], HIGH_DENSITY);
  const dashboard = await captureScreen(admin, 'Dashboard');
  const project = await captureScreen(admin, 'ProjectDetail-overview');
  const invoice = await captureScreen(admin, 'InvoiceDetail');
  await admin.page.emulateMedia({ colorScheme: 'dark' });
  const report = await captureScreen(admin, 'Report-profitAndLoss');

  const technician = await tour.openApp('diego', DEVICES[0], HIGH_DENSITY);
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
  await page.locator('body').screenshot({ path: IMAGE_PATH });
  await Promise.all([
    admin.page.close(),
    technician.page.close(),
    page.close(),
  ]);
}
