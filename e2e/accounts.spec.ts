import type { AppPage } from '../dev/browser/AppPage';
import { DEMO_PASSWORD, waitForMailedCode } from '../dev/demo/ApiCompany';
import {
  confirmReset,
  requestReset,
} from '../src/services/api/endpoints/auth.api';
import { expect, test } from './support/fixtures';

async function openFromMore(app: AppPage, entryTitle: string) {
  await app.openTab('More');
  await app.pressButton(new RegExp(`^${entryTitle}`));
}

async function signOut(app: AppPage) {
  await openFromMore(app, 'Settings');
  await app.pressButton('Sign out');
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

test('an invited user joins with the mailed code and signs in', async ({
  company,
  openApp,
}) => {
  const email = `lena@${company.emailDomain}`;
  const adminApp = await openApp(company.admin);
  await openFromMore(adminApp, 'Users');
  await adminApp.pressButton('Invite user');
  await adminApp.fillField('Name', 'Lena Fox');
  await adminApp.fillField('Email', email);
  await adminApp.pickRecord('Role', 'Accountant');
  await adminApp.pressButton('Send invite');
  await expect(adminApp.getText('Invited')).toBeVisible();

  const app = await openApp();
  await app.pressButton('Use an invite');
  await app.fillField('Email', email);
  await app.fillField(
    'Code',
    await waitForMailedCode(company.serverUrl, email),
  );
  await app.fillField('New password', DEMO_PASSWORD);
  await app.pressButton('Join');
  await signOut(app);
  await app.signIn(email);

  await app.openTab('More');
  await expect(app.getText('Accountant')).toBeVisible();
  await expect(adminApp.getText('Invited')).toBeHidden();
});

test('a forgotten password is replaced with the mailed code', async ({
  company,
  openApp,
}) => {
  const { email } = company.admin.row;
  const app = await openApp();
  await app.fillField('Email', email);
  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  await app.fillField(
    'Code',
    await waitForMailedCode(company.serverUrl, email),
  );
  await app.fillField('New password', 'another password');
  await app.pressButton('Set password');
  await signOut(app);

  await app.fillField('Email', email);
  await app.fillField('Password', 'another password');
  await app.pressButton('Sign in');

  await expect(app.getControl('tab', 'Dashboard')).toBeVisible();
});

test('an expired session keeps its queue for the next sign-in', async ({
  company,
  openApp,
}) => {
  const { admin, serverUrl } = company;
  const { email } = admin.row;
  const colleague = await company.addUser('sales', 'Sam Reed');
  const app = await openApp(admin);
  await app.setOffline(true);
  await openFromMore(app, 'Company details');
  await app.fillField('Tax ID', '84-1234567');
  await app.pressButton('Save');
  await expect(app.getText('Offline – 1 change waiting')).toBeVisible();

  // Setting a password ends the user's other sessions.
  await requestReset(admin.api, email);
  const code = await waitForMailedCode(serverUrl, email);
  await confirmReset(admin.api, { email, code, password: DEMO_PASSWORD });
  await app.setOffline(false);
  await expect(app.getText(/^Your session has expired/)).toBeVisible();
  await app.signIn(email);

  await expect
    .poll(() => colleague.listRows('companies'))
    .toMatchObject([{ tax_id: '84-1234567' }]);
});

test('a chosen language follows the user to another phone', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.admin);
  await openFromMore(app, 'Settings');

  await app.getControl('radio', 'Français').click();

  await expect(app.getControl('heading', 'Réglages')).toBeVisible();
  const otherApp = await openApp(company.admin);
  await expect(otherApp.getControl('tab', 'Projets')).toBeVisible();
});

test('a form keeps its text through a role change', async ({
  company,
  openApp,
}) => {
  const user = await company.addUser('admin', 'Sam Reyes');
  const app = await openApp(user);
  await app.openTab('Customers');
  await app.pressButton('Add customer');
  await app.fillField('Name', 'Nora Whitfield');

  await company.admin.updateRow('users', user.id, { role: 'sales' });

  await expect(app.getText('Your role is now Sales')).toBeVisible();
  await app.pressButton('OK');
  await expect(app.getControl('textbox', 'Name')).toHaveValue('Nora Whitfield');
});
