import {lazy} from 'react';

import {createRoot} from 'react-dom/client';

import {loadInterfaceFonts} from '../../web/services/fontLoader';

// The wide layout embeds this page in a phone-sized frame, where it renders the app alone.
const wideWindowQuery = window.matchMedia('(min-width: 800px)');

const Layout = lazy(async () => ({
  default: wideWindowQuery.matches
    ? (await import('./WideLayout')).WideLayout
    : (await import('./PhoneLayout')).PhoneLayout,
}));

wideWindowQuery.addEventListener('change', () => window.location.reload());

await loadInterfaceFonts();
createRoot(document.getElementById('root')!).render(<Layout />);
