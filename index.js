// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getDefaultServerUrl } from './src/config';
import { nativeServices } from './src/services/device/native';
import { SessionManager } from './src/services/session/SessionManager';

const sessionManager = new SessionManager(
  nativeServices,
  getDefaultServerUrl(),
);

function PhoneApp() {
  return <App services={nativeServices} sessionManager={sessionManager} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
