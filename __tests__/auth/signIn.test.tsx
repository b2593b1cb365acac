import { screen } from '@testing-library/react-native';
import { createFixture, FAKE_PASSWORD, HttpError } from '../support';
import { fillField, pressButton, pressControl } from '../support/controls';
import { launchApp, renderApp, runAndFlush } from '../support/renderApp';

const EMAIL = 'maya@example.com';

async function launchSignedOut() {
  const { device, server } = createFixture({ user: { email: EMAIL } });
  device.regionSettings = {
    ...device.regionSettings,
    currencyCode: 'EUR',
    timeZone: 'Europe/Madrid',
  };
  return { server, sessionManager: await launchApp(device) };
}

async function submitCredentials(password: string) {
  await fillField('Email', EMAIL);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('Sign in', () => {
  test('reports a wrong password', async () => {
    await launchSignedOut();

    await submitCredentials('wrong-password');

    expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();
  });

  test('retries with the typed values after the server was unreachable', async () => {
    const { server, sessionManager } = await launchSignedOut();
    server.failure = 'network';
    await submitCredentials(FAKE_PASSWORD);
    server.failure = null;

    await pressButton('Retry');

    expect(sessionManager.getState().status).toBe('signedIn');
  });

  test('says that the account was deactivated', async () => {
    const { server, user } = await renderApp();

    await runAndFlush(() =>
      server.database.putRow('users', { id: user.id, active: false }),
    );

    expect(screen.getByText(/^Your account was deactivated/)).toBeOnTheScreen();
  });
});

describe('The email field of Sign in', () => {
  async function expireSession() {
    const { server, client, device } = await renderApp({
      user: { email: EMAIL },
    });
    server.sessions.expireSessions();
    await runAndFlush(() => client.requestSync());
    return device;
  }

  test('is filled in after the session expired', async () => {
    await expireSession();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('is still filled in after a restart', async () => {
    const device = await expireSession();
    await screen.unmountAsync();

    await launchApp(device);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('is empty after a sign-out and a restart', async () => {
    const { sessionManager, client, device } = await renderApp();
    await runAndFlush(() => sessionManager.endSession(client, 'requested'));
    await screen.unmountAsync();

    await launchApp(device);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });
});

test('a wrong invite code is reported', async () => {
  await launchSignedOut();
  await fillField('Email', EMAIL);
  await pressButton('Use an invite');
  await fillField('Code', 'ZZZZ-9999');
  await fillField('New password', FAKE_PASSWORD);

  await pressButton('Join');

  expect(
    screen.getByText('This code is wrong or has expired'),
  ).toBeOnTheScreen();
});

describe('Company Setup', () => {
  async function fillSetupForm() {
    const { server } = await launchSignedOut();
    await pressButton('Set up a company');
    await fillField('Company name', 'Ridgeline Solar');
    await fillField('Tax rate', '21');
    await fillField('Your name', 'Ana Ruiz');
    await fillField('Email', 'ana@example.com');
    await fillField('New password', FAKE_PASSWORD);
    return server;
  }

  test("starts from the device's currency and time zone", async () => {
    const server = await fillSetupForm();

    await pressButton('Create company');

    const expected = {
      name: 'Ridgeline Solar',
      currency: 'EUR',
      tax_rate: '21',
      time_zone: 'Europe/Madrid',
    };
    expect(server.database.listRows('companies')).toMatchObject([expected]);
  });

  test('finds a time zone by its country', async () => {
    await fillSetupForm();
    await pressButton('Time zone: Madrid');

    await fillField('Search', 'kenya');
    await pressControl('radio', /Nairobi/);

    expect(
      screen.getByRole('button', { name: 'Time zone: Nairobi' }),
    ).toBeOnTheScreen();
  });

  test('refuses a password of more than 72 bytes', async () => {
    await fillSetupForm();
    await fillField('New password', 'é'.repeat(37));

    await pressButton('Create company');

    expect(screen.getByText('Choose a shorter password')).toBeOnTheScreen();
  });

  test('marks the field of an email that is taken', async () => {
    const server = await fillSetupForm();
    server.setRoute('POST /companies', () => {
      throw new HttpError(409, 'email_taken', 'user.email');
    });

    await pressButton('Create company');

    expect(
      screen.getByText('This email already has an account'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Check the marked fields.')).toBeOnTheScreen();
  });
});
