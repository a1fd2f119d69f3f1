import type {ReactNode} from 'react';

import {QueryClient, QueryClientProvider} from '@tanstack/react-query';

import {themeColors} from '@sotto/lib/themes/colors';

import logoUrl from '../../assets/images/logo.svg?url';
import {LinkSection} from './panel/LinkSection';
import {LoginsSection} from './panel/LoginsSection';
import {OutboxSection} from './panel/OutboxSection';
import {SwitchesSection} from './panel/SwitchesSection';

const POLL_INTERVAL_MS = 2000;

const queryClient = new QueryClient({
  defaultOptions: {queries: {refetchInterval: POLL_INTERVAL_MS, retry: false}},
});

const colorVariables = Object.fromEntries(
  Object.entries(themeColors.dark).map(([name, color]) => [`--${name}`, color]),
);

export function WideLayout(): ReactNode {
  return (
    <main className="wide-layout" style={colorVariables}>
      <div className="phone">
        <iframe title="Sotto app" src="/" />
      </div>
      <div className="panel">
        <header>
          <img src={logoUrl} alt="" width={32} height={32} />
          <h1>sotto</h1>
          <p>Development preview</p>
        </header>
        <div className="panel-column">
          <QueryClientProvider client={queryClient}>
            <LoginsSection />
            <LinkSection />
            <OutboxSection />
          </QueryClientProvider>
        </div>
        <SwitchesSection />
      </div>
    </main>
  );
}
