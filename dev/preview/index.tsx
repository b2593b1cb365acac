import './performanceTracks';
import './reactNativeVersion';
import './windowMetrics';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { SessionManager } from '../../src/services/session/SessionManager';
import { createAutomation } from './automation';
import { browserServices } from './browserServices';

// The preview's dev server proxies the API, so the server's address is the page's own.
const sessionManager = new SessionManager(
  browserServices,
  window.location.origin,
);

window.automation = createAutomation(browserServices, sessionManager);

createRoot(document.getElementById('root')!).render(
  <App services={browserServices} sessionManager={sessionManager} />,
);
