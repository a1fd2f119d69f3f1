import path from 'node:path';

import {type Plugin, runnerImport} from 'vite';

import type * as ColorsModule from '@sotto/lib/themes/colors';

import {SOURCE_DIRECTORY} from './paths.mts';

const COLORS_MODULE_ID = 'virtual:colors.css';

function formatCssVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join('');
}

async function createColorsStylesheet(): Promise<string> {
  const {module} = await runnerImport<typeof ColorsModule>(
    path.join(SOURCE_DIRECTORY, 'lib/themes/colors.ts'),
  );
  const darkVariables = formatCssVariables(module.themeColors.dark);
  return `
    :root {${formatCssVariables(module.brandColors)}}
    :root, .theme-light {${formatCssVariables(module.themeColors.light)}}
    .theme-dark {${darkVariables}}
    @media (prefers-color-scheme: dark) {:root {${darkVariables}}}`;
}

/** Provides the app's colors to stylesheets, as CSS variables. */
export function provideColorVariables(): Plugin {
  return {
    name: 'color-variables',
    resolveId: id => (id === COLORS_MODULE_ID ? id : null),
    load: id => (id === COLORS_MODULE_ID ? createColorsStylesheet() : null),
  };
}
