import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { launchImageLibrary } from 'react-native-image-picker';
import { request, requestMultiple } from 'react-native-permissions';
import { location } from '../../src/services/device/native/location';
import { permissions } from '../../src/services/device/native/permissions';
import { photoLibrary } from '../../src/services/device/native/photoLibrary';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  PositionError: { PERMISSION_DENIED: 1, TIMEOUT: 3 },
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

describe('camera permission', () => {
  test.each(['granted', 'denied', 'blocked', 'unavailable'])(
    'reports %s',
    async expected => {
      request.mockResolvedValueOnce(expected);

      expect(await permissions.requestCamera()).toBe(expected);
    },
  );

  test("names the platform's permission", async () => {
    await permissions.requestCamera();

    expect(request).toHaveBeenLastCalledWith(
      `${Platform.OS}.permission.CAMERA`,
    );
  });
});

describe('location', () => {
  test('returns coordinates when only the approximate location is granted', async () => {
    const coords = { latitude: 40.01, longitude: -105.27 };
    requestMultiple.mockResolvedValueOnce({
      fine: 'denied',
      coarse: 'granted',
    });
    Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
      onSuccess({ coords }),
    );

    expect(await location.getLocation()).toEqual({
      status: 'success',
      ...coords,
    });
  });

  test.each(['denied', 'blocked'])(
    'is denied when the permission is %s',
    async status => {
      requestMultiple.mockResolvedValueOnce({ fine: status });

      expect(await location.getLocation()).toEqual({ status: 'denied' });
    },
  );

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
  ])('reports error code %i as %s', async (code, expected) => {
    requestMultiple.mockResolvedValueOnce({ fine: 'granted' });
    Geolocation.getCurrentPosition.mockImplementationOnce((_, onError) =>
      onError({ code }),
    );

    expect(await location.getLocation()).toEqual({ status: expected });
  });

  test('is unavailable when the permission request fails', async () => {
    requestMultiple.mockRejectedValueOnce(new Error('No activity'));

    expect(await location.getLocation()).toEqual({ status: 'unavailable' });
  });
});

describe('photo library', () => {
  test.each([
    [
      { assets: [{ uri: 'file:///roof.jpg' }] },
      { status: 'success', uris: ['file:///roof.jpg'] },
    ],
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' }, { status: 'denied' }],
    [{ errorCode: 'others' }, { status: 'unavailable' }],
  ])('reports %j as %j', async (response, expected) => {
    launchImageLibrary.mockResolvedValueOnce(response);

    expect(await photoLibrary.pickPhotos(5)).toEqual(expected);
  });
});
