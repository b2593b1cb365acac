import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { DeviceServices } from '../../src/services/device';
import { webSockets } from '../../src/services/device/webSockets';
import { BrowserCameraView } from './BrowserCameraView';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  browserDocuments,
  browserPhotoLibrary,
  browserShare,
} from './browserFiles';
import { browserImages, browserPhotoFiles } from './browserPhotos';

const SECRET_KEY = 'keychain';
const LOCATION_TIMEOUT_MS = 10_000;

export const browserServices: DeviceServices = {
  storage: {
    async getMany(names) {
      const values = await getMany<string | undefined>(names);
      return Object.fromEntries(
        names.map((name, index) => [name, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries)),
    removeMany: delMany,
    getAllKeys: () => keys<string>(),
  },
  keychain: {
    readSecret: async () => localStorage.getItem(SECRET_KEY),
    writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
    deleteSecret: async () => localStorage.removeItem(SECRET_KEY),
  },
  network: {
    subscribe(_, listener) {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(true), {
        signal: controller.signal,
      });
      window.addEventListener('offline', () => listener(false), {
        signal: controller.signal,
      });
      listener(navigator.onLine);
      return () => controller.abort();
    },
  },
  sockets: webSockets,
  permissions: {
    // The preview's camera is drawn, so only a permission that the browser has denied refuses it.
    async requestCamera() {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return state === 'denied' ? 'blocked' : 'granted';
    },
    openSettings: async () =>
      console.info("Change the permission in the browser's site settings."),
  },
  location: {
    getLocation: () =>
      new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({
              status: 'success',
              latitude: coords.latitude,
              longitude: coords.longitude,
            }),
          error =>
            resolve({
              status:
                error.code === error.PERMISSION_DENIED
                  ? 'denied'
                  : 'unavailable',
            }),
          { timeout: LOCATION_TIMEOUT_MS },
        ),
      ),
  },
  region: {
    getSettings: () => ({
      languageCodes: navigator.languages.map(tag => tag.slice(0, 2)),
      countryCode:
        new Intl.Locale(navigator.language).maximize().region ?? 'US',
      decimalSeparator: (1.5).toLocaleString(navigator.language).includes(',')
        ? ','
        : '.',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
  },
  photoFiles: browserPhotoFiles,
  photoLibrary: browserPhotoLibrary,
  share: browserShare,
  documents: browserDocuments,
  images: browserImages,
  getTime: () => Date.now(),
  CameraView: BrowserCameraView,
  DatePicker: BrowserDatePicker,
};
