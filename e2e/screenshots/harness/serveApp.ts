import getPort from 'get-port';
import {build, preview} from 'vite';

const configFile =
  require.resolve('../../../config/vite.screenshots.config.mts');

/** Builds and serves dev/screenshots for all workers. Returns the teardown function. */
export default async function serveApp(): Promise<() => Promise<void>> {
  await build({configFile});
  const port = await getPort();
  const server = await preview({configFile, preview: {port}});
  process.env.SCREENSHOT_APP_URL = `http://localhost:${port}`;
  return () => server.close();
}
