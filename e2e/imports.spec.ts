import type { AppPage } from '../dev/browser/AppPage';
import { expect, test } from './support/fixtures';

const ITEM_FILE = [
  'sku;name;cost;quantity',
  '0017;Cable;1,25;3.140,5',
  '17;Clip;0,10;',
  '18;Rail;21,40;-3',
].join('\r\n');

async function previewFile(app: AppPage, text: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
  await app.pressButton('Preview rows');
}

test('a file that is imported twice adds its items and opening stock once', async ({
  company,
  openApp,
}) => {
  const { admin } = company;
  const app = await openApp(admin);
  await app.openTab('Inventory');
  await app.pressButton('Import from a spreadsheet');
  await previewFile(app, ITEM_FILE);
  await app.pressButton('Import 2 items');
  await expect(app.getText('2 items imported')).toBeVisible();
  await expect(app.getText('Row 4 · Rail')).toBeVisible();
  await expect(
    app.getText('Everything is synced with your team.'),
  ).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('3,140.5 pcs')).toBeVisible();

  await app.pressButton('More actions');
  await app.pressButton('Import from a spreadsheet');
  await previewFile(app, ITEM_FILE);
  await app.getText('Duplicates 2').click();

  await expect(app.getText('Already in Sunwright as Cable.')).toBeVisible();
  await expect(
    app.getControl('button', 'Nothing new to import'),
  ).toBeDisabled();
  expect(await admin.listRows('items')).toHaveLength(2);
  expect(await admin.listRows('stock_movements')).toMatchObject([
    { type: 'receive', value_delta: '3925.63' },
  ]);
});
