import path from 'node:path';

import {expect, test} from '@playwright/test';
import {execa} from 'execa';
import getPort from 'get-port';
import {preview} from 'vite';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const SERVER_START_TIMEOUT_MS = 50_000;

export const PREVIEW_CONFIG_FILE = path.join(
  ROOT_DIRECTORY,
  'config/vite.preview.config.mts',
);

interface ProcessFixtures {
  serverUrl: string;
  previewUrl: string;
}

async function waitUntilHealthy(serverUrl: string): Promise<void> {
  await expect(async () => {
    const response = await fetch(`${serverUrl}/health`);
    expect(response.status).toBe(200);
  }).toPass({intervals: [200], timeout: SERVER_START_TIMEOUT_MS});
}

/** Each worker has its own server, database and preview, because tests move the server's clock. */
export const testWithProcesses = test.extend<object, ProcessFixtures>({
  serverUrl: [
    async ({}, provide) => {
      const port = await getPort();
      const serverUrl = `http://localhost:${port}`;
      const serverProcess = execa(
        path.join(SERVER_DIRECTORY, '.venv/bin/python'),
        ['-m', 'dev', '--port', String(port), '--temporary-database'],
        {cwd: SERVER_DIRECTORY, env: {PUBLIC_URL: serverUrl}},
      );
      // If the server exits early, the rejection includes its output.
      await Promise.race([serverProcess, waitUntilHealthy(serverUrl)]);
      await provide(serverUrl);
      serverProcess.kill('SIGINT');
      await Promise.allSettled([serverProcess]);
    },
    {scope: 'worker'},
  ],

  previewUrl: [
    async ({serverUrl}, provide) => {
      const port = await getPort();
      process.env.PREVIEW_SERVER_URL = serverUrl;
      const previewServer = await preview({
        configFile: PREVIEW_CONFIG_FILE,
        logLevel: 'silent',
        preview: {port},
      });
      await provide(`http://localhost:${port}`);
      await previewServer.close();
    },
    {scope: 'worker'},
  ],

  baseURL: ({serverUrl}, provide) => provide(serverUrl),
});
