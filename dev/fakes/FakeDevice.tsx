import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createApiClient, type ApiClient } from '../../src/services/api/client';
import type {
  CameraViewProps,
  DatePickerProps,
  DeviceServices,
  DocumentPickResult,
  GrayscaleImage,
  LocationResult,
  PermissionResult,
  PhotoPickResult,
  RegionSettings,
  SharedFile,
  SocketService,
} from '../../src/services/device';
import { FakePhotoFiles } from './FakePhotoFiles';
import type { FakeServer } from './FakeServer';
import { FakeStorage } from './FakeStorage';
import { createNetworkError } from './FakeTransport';

function FakeCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => 'file:///cache/capture.jpg',
  }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <View testID="camera-view" />;
}

/** A test picks a date with fireEvent(getByTestId('date-picker'), 'confirm', date). */
function FakeDatePicker(_: DatePickerProps) {
  return <View testID="date-picker" />;
}

/** A phone in memory, connected to server. Its mutable fields set what the services return and record their calls. */
export class FakeDevice implements DeviceServices {
  clockOffsetMs = 0;
  secret: string | null = null;
  cameraPermission: PermissionResult = 'granted';
  openSettingsCount = 0;
  locationResult: LocationResult = {
    status: 'success',
    latitude: 38.5816,
    longitude: -121.4944,
  };
  photoPickResult: PhotoPickResult = {
    status: 'success',
    uris: ['file:///library/roof.jpg'],
  };
  documentPickResult: DocumentPickResult = { status: 'cancelled' };
  capturedImage: GrayscaleImage = {
    width: 1,
    height: 1,
    pixels: new Uint8ClampedArray(1),
  };
  regionSettings: RegionSettings = {
    languageCodes: ['en'],
    countryCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    timeZone: 'UTC',
  };
  readonly sharedFiles: SharedFile[] = [];
  private isOnline = true;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();

  constructor(
    private readonly server: FakeServer,
    readonly storage = new FakeStorage(),
    readonly photoFiles = new FakePhotoFiles(),
  ) {}

  readonly keychain = {
    readSecret: async () => this.secret,
    writeSecret: async (secret: string) => {
      this.secret = secret;
    },
    deleteSecret: async () => {
      this.secret = null;
    },
  };
  readonly network = {
    subscribe: (_serverUrl: string, listener: (isOnline: boolean) => void) => {
      this.networkListeners.add(listener);
      listener(this.isOnline);
      return () => this.networkListeners.delete(listener);
    },
  };
  readonly sockets: SocketService = {
    openSocket: (url, handlers) =>
      this.server.sockets.openSocket(url, {
        ...handlers,
        onMessage: () => this.isOnline && handlers.onMessage(),
      }),
  };
  readonly permissions = {
    requestCamera: async () => this.cameraPermission,
    openSettings: async () => {
      this.openSettingsCount += 1;
    },
  };
  readonly share = {
    shareFile: async (file: SharedFile) => {
      this.sharedFiles.push(file);
    },
  };
  readonly location = { getLocation: async () => this.locationResult };
  readonly photoLibrary = { pickPhotos: async () => this.photoPickResult };
  readonly documents = { pickCsvFile: async () => this.documentPickResult };
  readonly images = { consumeAsGrayscale: async () => this.capturedImage };
  readonly region = { getSettings: () => this.regionSettings };
  readonly getTime = () => Date.now() + this.clockOffsetMs;
  readonly CameraView = FakeCameraView;
  readonly DatePicker = FakeDatePicker;

  /** Returns the app's real API client, with the fake server as its transport. */
  readonly createApiClient = (serverUrl: string): ApiClient =>
    createApiClient(serverUrl, config =>
      this.isOnline
        ? this.server.sendRequest(config)
        : Promise.reject(createNetworkError(config)),
    );

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkListeners.forEach(listener => listener(isOnline));
  }

  /** Cuts the running app off from disk and network, and returns the device that its next process sees. */
  killProcess(): FakeDevice {
    const device = new FakeDevice(
      this.server,
      new FakeStorage(new Map(this.storage.values)),
      new FakePhotoFiles(new Set(this.photoFiles.pendingFileNames)),
    );
    device.secret = this.secret;
    device.isOnline = this.isOnline;
    this.setOnline(false);
    return device;
  }
}
