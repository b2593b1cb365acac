import NetInfo from '@react-native-community/netinfo';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from '../../src/services/device/native/keychain';
import { network } from '../../src/services/device/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('keychain', () => {
  test.each([
    [false, null],
    [{ password: 'secret' }, 'secret'],
  ])('reads %j as %j', async (credentials, expected) => {
    getGenericPassword.mockResolvedValueOnce(credentials);

    expect(await keychain.readSecret()).toBe(expected);
  });

  test('rejects when a write is refused', async () => {
    setGenericPassword.mockResolvedValueOnce(false);

    await expect(keychain.writeSecret('secret')).rejects.toThrow('refused');
  });
});

describe('network', () => {
  test("probes the company's own server", () => {
    network.subscribe('https://solar.example.com', jest.fn());

    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
      'https://solar.example.com/healthz',
    );
  });

  test.each([
    [true, true, true],
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])(
    'with isConnected %s and isInternetReachable %s, isOnline is %s',
    (isConnected, isInternetReachable, expected) => {
      const listener = jest.fn();
      NetInfo.addEventListener.mockImplementationOnce(onChange =>
        onChange({ isConnected, isInternetReachable }),
      );

      network.subscribe('https://solar.example.com', listener);

      expect(listener).toHaveBeenCalledWith(expected);
    },
  );
});
