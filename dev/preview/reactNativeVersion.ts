import { Platform } from 'react-native';

// From this version on, gifted-charts draws its own gradients instead of loading a native module.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
});
