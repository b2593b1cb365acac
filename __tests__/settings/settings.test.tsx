import { fireEvent, screen } from '@testing-library/react-native';
import { buildRow, createFixture, signInDevice } from '../support';
import { fillField, pressButton, pressControl } from '../support/controls';
import {
  launchApp,
  navigateTo,
  renderApp,
  runAndFlush,
} from '../support/renderApp';

const MORE_TITLES = [
  'Accounting',
  'HR',
  'Users',
  'Company details',
  'Audit log',
  'Settings',
];

test.each([
  ['admin', MORE_TITLES],
  ['accountant', ['Accounting', 'Settings']],
  ['hr', ['HR', 'Settings']],
  ['project_manager', ['Settings']],
  ['sales', ['Settings']],
  ['store', ['Settings']],
  ['technician', ['Settings']],
] as const)(
  'More shows the role %s only its entries',
  async (role, expected) => {
    await renderApp({ role });

    await navigateTo('More');

    const actual = MORE_TITLES.filter(name =>
      screen.queryByRole('button', { name }),
    );
    expect(actual).toEqual(expected);
  },
);

describe('Settings', () => {
  async function openSettings() {
    const { server, user } = await renderApp({
      role: 'technician',
      user: { name: 'Diego' },
    });
    await navigateTo('Settings');
    return () => server.database.getRow('users', user.id);
  }

  test("saves the user's name", async () => {
    const getStoredUser = await openSettings();
    await pressButton(/^Diego/);
    await fillField('Name', 'Diego Ramos');

    await pressButton('Save');

    expect(getStoredUser()?.name).toBe('Diego Ramos');
  });

  test('turns the morning email off', async () => {
    const getStoredUser = await openSettings();

    await runAndFlush(() => {
      fireEvent(screen.getByLabelText('Morning email'), 'valueChange', false);
    });

    expect(getStoredUser()?.digest_enabled).toBe(false);
  });

  test('signs out after a confirmation', async () => {
    await openSettings();
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Company details', () => {
  test('sends only the edited fields', async () => {
    const { server } = await renderApp();
    await navigateTo('CompanySettings');
    await fillField('Labour rate', '42,50');

    await pressButton('Save');

    expect(server.appliedChanges[0].row).toEqual({
      id: server.company.id,
      labour_rate: '42.5',
    });
  });

  test('refuses another currency once an invoice is issued', async () => {
    await renderApp({
      rows: {
        invoices: [
          buildRow('invoices', {
            status: 'issued',
            issue_date: '2027-03-01',
            due_date: '2027-03-15',
          }),
        ],
      },
    });
    await navigateTo('CompanySettings');
    await pressButton(/^Currency/);
    await fillField('Search', 'euro');
    await pressControl('radio', 'EUR · Euro');

    await pressButton('Save');

    expect(
      screen.getByText('The currency can’t change once an invoice is issued'),
    ).toBeOnTheScreen();
  });
});

test.each([
  { language: null, expected: 'fr' },
  { language: 'en', expected: 'en' },
] as const)(
  'a French phone turns the stored language $language into $expected',
  async ({ language, expected }) => {
    const { server, user, device } = createFixture({ user: { language } });
    device.regionSettings = { ...device.regionSettings, languageCodes: ['fr'] };
    const { sessionManager } = await signInDevice(server, user, device);
    await sessionManager.suspendSession();

    await launchApp(device);

    expect(server.database.getRow('users', user.id)?.language).toBe(expected);
  },
);
