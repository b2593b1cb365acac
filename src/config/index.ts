import { NativeModules } from 'react-native';

const DEV_SERVER_PORT = 8080;

/** A debug build talks to the machine that serves its bundle. A release build asks for an address. */
export function getDefaultServerUrl(): string {
  if (!__DEV__) {
    return '';
  }
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  return `http://${/^https?:\/\/([^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost'}:${DEV_SERVER_PORT}`;
}
