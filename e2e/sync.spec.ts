import { expect, test } from './support/fixtures';

test('an offline edit that lost to a newer one is restored with Use mine', async ({
  company,
  openApp,
}) => {
  const sales = await company.addUser('sales', 'Sam Reyes');
  const customerId = await sales.insertRow('customers', {
    name: 'Nora Whitfield',
    phone: '303-555-0100',
  });
  const app = await openApp(sales);
  await app.openTab('Customers');
  await app.pressButton(/Nora Whitfield/);

  await app.setOffline(true);
  await app.pressButton('Edit');
  await app.fillField('Phone', '303-555-0142');
  await app.fillField('Roof type', 'Slate');
  await app.pressButton('Save');
  await expect(app.getText('303-555-0142')).toBeVisible();
  await app.pressButton('Offline – 1 change waiting');
  await expect(
    app.getText('Customer · Changed: Phone, Roof type'),
  ).toBeVisible();

  // The server dates an edit late by its push's latency. The toast's duration keeps the two edits further apart.
  await expect(app.getText('Saved')).toBeHidden();
  await company.admin.updateRow('customers', customerId, {
    phone: '303-555-0177',
  });
  await app.setOffline(false);
  await expect(app.getControl('group', 'Yours: 303-555-0142')).toBeVisible();
  await expect(app.getControl('group', 'Kept: 303-555-0177')).toBeVisible();

  await app.pressButton('Use mine');
  await expect(app.getText('Nothing waiting')).toBeVisible();
  expect(await company.admin.listRows('customers')).toMatchObject([
    { phone: '303-555-0142', roof_type: 'Slate' },
  ]);
});
