import { screen } from '@testing-library/react-native';
import { parseServerUrl } from '../../src/domain/serverUrls';
import { createFixture } from '../support';
import { fillField, pressButton } from '../support/controls';
import { launchApp, runAndFlush } from '../support/renderApp';

test.each([
  ['solar.example.com', 'https://solar.example.com'],
  [' HTTPS://Solar.Example.com/ ', 'https://solar.example.com'],
  ['example.com:8443/Sunwright/', 'https://example.com:8443/Sunwright'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['maya@example.com', null],
  ['ftp://example.com', null],
  ['my server', null],
  ['https://', null],
])('the address "%s" is %s', (address, expected) => {
  expect(parseServerUrl(address)).toBe(expected);
});

describe('with no default server', () => {
  async function launchWithoutServer() {
    const { device, server } = createFixture();
    server.setRoute('GET /healthz', () => ({ service: 'sunwright' }));
    const sessionManager = await launchApp(device);
    await runAndFlush(() => sessionManager.setServerUrl(''));
    return server;
  }

  async function connectTo(address: string) {
    await fillField('Server address', address);
    await pressButton('Connect');
  }

  test('an address that answers leads to Sign in', async () => {
    await launchWithoutServer();

    await connectTo('solar.test');

    expect(
      screen.getByRole('button', { name: 'Change server: solar.test' }),
    ).toBeOnTheScreen();
  });

  test('an address where another service answers is refused', async () => {
    const server = await launchWithoutServer();
    server.setRoute('GET /healthz', () => ({ status: 'ok' }));

    await connectTo('solar.test');

    expect(screen.getByText(/^No Sunwright server answered/)).toBeOnTheScreen();
  });

  test('a release build refuses http', async () => {
    await launchWithoutServer();
    const buildFlag = jest.replaceProperty(
      globalThis as { __DEV__?: boolean },
      '__DEV__',
      false,
    );

    await connectTo('http://solar.test').finally(buildFlag.restore);

    expect(
      screen.getByText('The address must start with https://'),
    ).toBeOnTheScreen();
  });
});
