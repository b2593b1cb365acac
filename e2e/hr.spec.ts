import type { AppPage } from '../dev/browser/AppPage';
import { expect, test } from './support/fixtures';

async function requestLeave(app: AppPage, from: string, to: string) {
  await app.openTab('More');
  await app.pressButton(/^Settings/);
  await app.pressButton(/^My leave/);
  await app.pressButton('Request leave');
  await app.pickDate('First day', from);
  await app.pickDate('Last day', to);
  await app.pressButton('Send request');
}

test("HR approves a technician's leave request", async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician', 'Diego Ramos');
  const technicianApp = await openApp(technician);
  const officerApp = await openApp(await company.addUser('hr', 'Hana Sato'));

  await requestLeave(technicianApp, '2027-02-08', '2027-02-10');
  await expect(technicianApp.getText('Pending')).toBeVisible();
  await officerApp.openTab('More');
  await officerApp.pressButton(/^HR/);
  await officerApp.openTab('Leave (1)');
  await officerApp.pressButton(/^Diego Ramos.*Pending$/);
  await officerApp.pressButton('Approve');

  await expect(technicianApp.getText('Approved')).toBeVisible();
  const actual = (await technician.listRows('attendance')).map(
    row => row.status,
  );
  expect(actual).toEqual(['leave', 'leave', 'leave']);
});

test('overlapping leave is refused in the form', async ({
  company,
  openApp,
}) => {
  const { admin } = company;
  const [employee] = await admin.listRows('employees');
  await admin.insertRow('leave_requests', {
    employee_id: employee.id,
    from: '2027-02-08',
    to: '2027-02-12',
    status: 'approved',
  });
  const app = await openApp(admin);

  await requestLeave(app, '2027-02-07', '2027-02-13');

  await expect(app.getText('These days overlap other leave')).toBeVisible();
});
