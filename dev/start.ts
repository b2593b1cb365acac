import './loadEnvironment';
import { enums } from '../src/i18n/locales/en/enums';
import { DEMO_PASSWORD } from './demo/ApiCompany';
import { DEMO_LOGINS, seedDemo } from './demo/seedDemo';
import { startApiServer } from './servers/apiServer';
import { startMetroServer } from './servers/metroServer';
import { requireFreePort } from './servers/ports';
import { startPreviewServer } from './servers/previewServer';
import { ServerExitError, type RunningServer } from './servers/spawnServer';

const API_ADDRESS = process.env.HTTP_ADDR ?? '127.0.0.1:8080';
const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 3000);

const runningServers: RunningServer[] = [];

/** Returns the URL of server, which is stopped on exit. */
function registerServer(server: RunningServer): string {
  runningServers.push(server);
  return server.url;
}

async function startServers(): Promise<void> {
  await requireFreePort(Number(API_ADDRESS.split(':').at(-1)), 'HTTP_ADDR');
  await requireFreePort(METRO_PORT, 'RCT_METRO_PORT');
  await requireFreePort(PREVIEW_PORT, 'PREVIEW_PORT');

  console.log('Building the server…');
  const apiUrl = registerServer(
    await startApiServer({ address: API_ADDRESS, isTemporary: false }),
  );
  // The app's servers start afterwards, so that nobody opens a half-built demo.
  console.log('Preparing the demo company…');
  await seedDemo(apiUrl);
  console.log('Building the preview…');
  const metroUrl = registerServer(await startMetroServer(METRO_PORT));
  // The preview runs in this process and ends with it.
  const { url: previewUrl } = await startPreviewServer(apiUrl, PREVIEW_PORT);

  const loginLines = DEMO_LOGINS.map(
    ({ email, role }) => `  ${email.padEnd(26)}${enums.Role[role]}`,
  );
  console.log(`
Sunwright is running. Press Ctrl-C to stop it.

  Browser preview  ${previewUrl}
  API              ${apiUrl}
  Sent mail        ${apiUrl}/dev/mailbox
  Metro            ${metroUrl} (for npm run android and npm run ios)

Demo logins, all with the password ${DEMO_PASSWORD}

${loginLines.join('\n')}
`);
}

async function runUntilInterrupted(): Promise<void> {
  // The listeners stay, because npm forwards a Ctrl-C that the terminal has already delivered.
  const interruption = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  try {
    await Promise.race([startServers(), interruption]);
    await interruption;
  } catch (error) {
    if (!(error instanceof ServerExitError)) {
      console.error(error instanceof Error ? error.message : error);
    }
    process.exitCode = 1;
  }
  await Promise.all(runningServers.map(server => server.stop()));
  process.exit();
}

runUntilInterrupted();
