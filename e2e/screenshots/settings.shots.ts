import type {Page} from '@playwright/test';

import {testWithConsoleGuard} from '../support/consoleGuard';
import {getButton} from '../support/locators';
import {openSetting, openTab} from '../support/navigation';
import {disconnectRequests, hangRequests} from '../support/requests';
import {defineAppShots} from './harness/appShots';

const LICENSES_CHUNK_PATTERN = '**/assets/licenses-*.js';

async function openLicenses(page: Page) {
  await openSetting(page, 'About');
  await getButton(page, 'Licenses').click();
}

testWithConsoleGuard.use({expectedConsolePattern: /assets\/licenses-/});

defineAppShots({
  full: {
    owner: {filterTerms: ['idiot', 'loser'], blockedSenderCount: 1},
    steps: ({page}) => openTab(page, 'Settings'),
    expected: 'Filtered words',
  },
  'longest values': {
    owner: {handle: 'w'.repeat(20), pauseDuration: '24h'},
    steps: ({page}) => openTab(page, 'Settings'),
    expected: 'Until tomorrow',
  },
  offline: {
    async steps({page, device}) {
      await openTab(page, 'Settings');
      await device.setSwitches({network: 'offline'});
    },
    expected: 'Available when you’re online.',
    isScrolled: true,
  },
  'export loading': {
    async steps({page}) {
      await hangRequests(page, '**/account/export');
      await openSetting(page, 'Export my data');
    },
    expected: page => page.locator('[aria-busy=true]'),
    isScrolled: true,
  },
  'export error': {
    async steps({page}) {
      await disconnectRequests(page, '**/account/export');
      await openSetting(page, 'Export my data');
    },
    expected: 'We couldn’t export your data.',
  },
  'sign out': {
    steps: ({page}) => openSetting(page, 'Sign out'),
    expected: 'Sign out?',
  },
  appearance: {
    steps: ({page}) => openSetting(page, 'Appearance'),
    expected: 'Black',
  },
  'appearance black': {
    async steps({page}) {
      await openSetting(page, 'Appearance');
      await page.getByRole('radio', {name: 'Black'}).click();
    },
    expected: page => page.getByRole('radio', {name: 'Black', checked: true}),
  },
  about: {
    steps: ({page}) => openSetting(page, 'About'),
    expected: 'Version',
  },
  licenses: {
    steps: ({page}) => openLicenses(page),
    expected: 'MIT',
  },
  'licenses loading': {
    async steps({page}) {
      await hangRequests(page, LICENSES_CHUNK_PATTERN);
      await openLicenses(page);
    },
    expected: page => page.getByLabel('Loading'),
  },
  'licenses error': {
    async steps({page}) {
      await disconnectRequests(page, LICENSES_CHUNK_PATTERN);
      await openLicenses(page);
    },
    expected: 'This didn’t load',
  },
  'license text': {
    async steps({page}) {
      await openLicenses(page);
      await page.getByText('MIT', {exact: true}).first().click();
    },
    expected: 'Permission is hereby granted',
  },
});
