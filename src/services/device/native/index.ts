import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '..';
import { webSockets } from '../webSockets';
import { documents } from './documents';
import { images } from './images';
import { keychain } from './keychain';
import { location } from './location';
import { NativeCameraView } from './NativeCameraView';
import { NativeDatePicker } from './NativeDatePicker';
import { network } from './network';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { photoLibrary } from './photoLibrary';
import { region } from './region';
import { share } from './share';

export const nativeServices: DeviceServices = {
  // Unlike the default export, a named storage runs setMany as one transaction on iOS too.
  storage: createAsyncStorage('sunwright'),
  keychain,
  network,
  sockets: webSockets,
  photoFiles,
  photoLibrary,
  permissions,
  location,
  share,
  documents,
  images,
  region,
  getTime: () => Date.now(),
  CameraView: NativeCameraView,
  DatePicker: NativeDatePicker,
};
