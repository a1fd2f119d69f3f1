import {build} from 'vite';

import {PREVIEW_CONFIG_FILE} from './processes';

export default async function buildPreview(): Promise<void> {
  await build({configFile: PREVIEW_CONFIG_FILE, logLevel: 'error'});
}
