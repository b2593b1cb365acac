import { inviteUser } from '../../src/services/api/endpoints/users.api';
import { ApiCompany, buildEmail, ignoreErrorCode } from './ApiCompany';
import type { ApiUser } from './ApiUser';
import { seedAccounting } from './modules/accounting';
import { seedCatalog } from './modules/catalog';
import { seedCommissioning } from './modules/commissioning';
import { seedExpenses } from './modules/expenses';
import { seedFieldWork } from './modules/fieldWork';
import { seedHr } from './modules/hr';
import { seedInventory } from './modules/inventory';
import { markOldNotificationsRead } from './modules/notifications';
import { seedProjects, updateProjectStatuses } from './modules/projects';
import { seedSales } from './modules/sales';
import { seedTickets } from './modules/tickets';
import { STAFF, STAFF_KEYS, type StaffKey } from './staff';
import { Timeline } from './Timeline';

export const EMAIL_DOMAIN = 'ridgeline.example';

/** Inviting this user is the last step. Users are never deleted, so their row marks a complete demo. */
const FINAL_INVITE = {
  name: 'Jonah Reed',
  email: `jonah@${EMAIL_DOMAIN}`,
  role: 'technician',
} as const;

export const DEMO_LOGINS = Object.values(STAFF).map(({ name, role }) => ({
  name,
  role,
  email: buildEmail(name, EMAIL_DOMAIN),
}));

/**
 * Builds the demo company on the dev server at serverUrl. It finishes a demo whose seeding was
 * interrupted, and leaves a complete one as it is.
 */
export async function seedDemo(
  serverUrl: string,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  // email_taken means that the demo is in use and its admin has changed their password.
  const company =
    (await ApiCompany.find(serverUrl, EMAIL_DOMAIN)) ??
    (await ignoreErrorCode(
      'email_taken',
      ApiCompany.setUp(serverUrl, EMAIL_DOMAIN, {
        name: 'Ridgeline Solar',
        currency: 'USD',
        tax_rate: '10',
        time_zone: timeZone,
      }),
    ));
  if (company && !(await isComplete(company))) {
    await seedHistory(await createTimeline(company));
    await inviteUser(company.admin.api, FINAL_INVITE);
  }
}

async function isComplete(company: ApiCompany): Promise<boolean> {
  const users = await company.admin.listRows('users');
  return users.some(user => user.email === FINAL_INVITE.email);
}

async function createTimeline(company: ApiCompany): Promise<Timeline> {
  const userEntries = await Promise.all(
    STAFF_KEYS.map(async key => {
      const { name, role } = STAFF[key];
      return [
        key,
        (await company.findUser(name)) ?? (await company.addUser(role, name)),
      ];
    }),
  );
  const users: Record<StaffKey, ApiUser> = Object.fromEntries(userEntries);
  const [{ time_zone }] = await company.admin.listRows('companies');
  return new Timeline(company.id, users, time_zone);
}

async function seedHistory(timeline: Timeline): Promise<void> {
  timeline.editAs('maya', 0).updateRow('companies', timeline.companyId, {
    address: '2150 Foothills Parkway\nBoulder, CO 80301',
    tax_id: '00-5550142',
    payment_instructions:
      'Pay by bank transfer to Flatiron Credit Union, account 0055 5014. Quote the invoice number.',
    labour_rate: '48',
    next_invoice_number: 101,
  });
  const itemIds = await seedCatalog(timeline);
  const deals = await seedSales(timeline, itemIds);
  const projects = await seedProjects(timeline, deals);
  await seedInventory(timeline, projects, itemIds);
  // Technicians record equipment only while they have an open task, so this precedes the field work.
  await seedCommissioning(timeline, projects, itemIds);
  await seedFieldWork(timeline, projects, itemIds);
  await updateProjectStatuses(timeline, projects);
  await seedTickets(timeline, projects);
  await seedExpenses(timeline, projects);
  await seedAccounting(timeline, projects);
  await seedHr(timeline);
  await markOldNotificationsRead(timeline);
}
