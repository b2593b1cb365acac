import { randomUUID } from 'node:crypto';
import type { AppPage } from '../dev/browser/AppPage';
import { DEMO_PASSWORD, waitForMailedCode } from '../dev/demo/ApiCompany';
import { getLocalDate } from '../src/domain/dates';
import { expect, test } from './support/fixtures';

async function inviteUser(
  app: AppPage,
  name: string,
  email: string,
  role: string,
) {
  await app.pressButton('Invite user');
  await app.fillField('Name', name);
  await app.fillField('Email', email);
  await app.pickRecord('Role', role);
  await app.pressButton('Send invite');
}

async function acceptInvite(app: AppPage, apiUrl: string, email: string) {
  await app.pressButton('Use an invite');
  await app.fillField('Email', email);
  await app.fillField('Code', await waitForMailedCode(apiUrl, email));
  await app.fillField('New password', DEMO_PASSWORD);
  await app.pressButton('Join');
}

async function addCustomer(app: AppPage) {
  await app.openTab('Customers');
  await app.pressButton('Add customer');
  await app.fillField('Name', 'Nora Whitfield');
  await app.fillField('Phone', '303-555-0142');
  await app.fillField('Site address', '418 Juniper Lane, Boulder');
  await app.pressButton('Save');
}

async function addProject(app: AppPage) {
  await app.openTab('Projects');
  await app.pressButton('Add project');
  await app.pickRecord('Customer', 'Nora Whitfield');
  await app.fillField('System size', '7.04');
  await app.pressButton('Create project');
}

async function addTask(app: AppPage, title: string) {
  await app.pressButton('Add task');
  await app.fillField('Title', title);
  await app.selectOption('Stage', 'Installation');
  await app.pickDate('Due date', getLocalDate(Date.now(), 'UTC'));
  await app.pickRecord('Assignee', 'Diego Ramos');
  await app.pressButton('Save');
}

test('a job runs from company setup to a task completed offline', async ({
  apiUrl,
  openApp,
}) => {
  const domain = `${randomUUID().slice(0, 8)}.example.com`;
  const ownerApp = await openApp();
  const managerApp = await openApp();
  const technicianApp = await openApp(undefined, {
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 40.015, longitude: -105.2705 },
  });

  await test.step('the owner sets up the company, its team and a customer', async () => {
    await ownerApp.setUpCompany(`maya@${domain}`);
    await ownerApp.openTab('More');
    await ownerApp.pressButton(/^Users/);
    await inviteUser(
      ownerApp,
      'Priya Nair',
      `priya@${domain}`,
      'Project manager',
    );
    await inviteUser(ownerApp, 'Diego Ramos', `diego@${domain}`, 'Technician');
    await expect(ownerApp.getControl('heading', 'Users')).toBeVisible();
    await ownerApp.pressButton('Back');
    await addCustomer(ownerApp);
  });

  await test.step('the manager plans the project', async () => {
    await acceptInvite(managerApp, apiUrl, `priya@${domain}`);
    await addProject(managerApp);
    await managerApp.openTab('Tasks');
    await addTask(managerApp, 'Mount panels');
    await addTask(managerApp, 'Wire inverter');
    await managerApp.openTab('Photos');
  });

  await test.step('the technician works offline', async () => {
    await acceptInvite(technicianApp, apiUrl, `diego@${domain}`);
    await technicianApp.openTab('My Tasks');
    await technicianApp.pressButton(/^Mount panels/);
    await technicianApp.setOffline(true);
    await technicianApp.pressButton('Check in');
    await technicianApp.pressButton('Start');
    await technicianApp.pressButton('Photo');
    await technicianApp.pressButton('Take photo');
    await technicianApp.pressButton('Done');
    await technicianApp.pressButton('Complete');
    await expect(
      technicianApp.getText('Offline – 1 change waiting'),
    ).toBeVisible();
  });

  await test.step("the manager's open screen updates by itself", async () => {
    const progress = managerApp.getControl('progressbar', 'Progress');
    const photo = managerApp.getControl('button', /^Photo, /).locator('img');
    await expect(progress).toHaveText('0%');

    await technicianApp.setOffline(false);

    await expect(progress).toHaveText('50%');
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  });

  await test.step('the manager finds the check-in with its location', async () => {
    await managerApp.openTab('Tasks');
    await managerApp.pressButton(/^Mount panels/);
    await expect(
      managerApp.getControl('button', 'Show where Diego Ramos checked in'),
    ).toBeVisible();
  });
});
