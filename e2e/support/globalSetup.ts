import { seedDemo } from '../../dev/demo/seedDemo';
import { startApiServer } from '../../dev/servers/apiServer';
import { startPreviewServer } from '../../dev/servers/previewServer';

export default async function startServers() {
  const apiServer = await startApiServer({
    address: '127.0.0.1:0',
    isTemporary: true,
  });
  const [previewServer] = await Promise.all([
    startPreviewServer(apiServer.url, 0, 'production'),
    seedDemo(apiServer.url),
  ]);
  process.env.API_URL = apiServer.url;
  process.env.PREVIEW_URL = previewServer.url;
  return () => Promise.all([previewServer.stop(), apiServer.stop()]);
}
