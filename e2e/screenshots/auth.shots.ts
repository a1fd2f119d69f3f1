import type {Page} from '@playwright/test';

import {EMAIL_CODE} from '../../dev/server/routes/auth';
import {signIn, submitSignUpForm} from '../support/authForms';
import {getButton, getField} from '../support/locators';
import {defineAppShots} from './harness/appShots';

async function enterCode(page: Page, email: string, code: string) {
  await submitSignUpForm(page, email);
  await getField(page, 'Code').fill(code);
}

const SIGNED_OUT = {isSignedIn: false};
const WITHOUT_HANDLE = {
  owner: {handle: null},
  otherOwners: [{email: 'other@example.com', handle: 'sam'}],
};

defineAppShots({
  welcome: {...SIGNED_OUT, expected: 'Get my link'},
  'sign-up': {
    ...SIGNED_OUT,
    steps: ({page}) => getButton(page, 'Get my link').click(),
    expected: 'Create your account',
  },
  'sign-up invalid': {
    ...SIGNED_OUT,
    async steps({page}) {
      await getButton(page, 'Get my link').click();
      await getButton(page, 'Continue').click();
    },
    expected: 'Enter a password.',
  },
  'sign-up submitting': {
    ...SIGNED_OUT,
    faults: {'POST /auth/code': 'hang'},
    steps: ({page}) => submitSignUpForm(page, 'new@example.com'),
    expected: page =>
      page.getByRole('button', {name: 'Continue', disabled: true}),
  },
  code: {
    ...SIGNED_OUT,
    steps: ({page}) => enterCode(page, 'new@example.com', '481'),
    expected: 'Check your email',
  },
  'code refused': {
    ...SIGNED_OUT,
    steps: ({page}) => enterCode(page, 'new@example.com', '000000'),
    expected: /^That code is wrong/,
  },
  'code for an existing account': {
    ...SIGNED_OUT,
    steps: ({page}) => enterCode(page, 'sam@example.com', EMAIL_CODE),
    expected: 'Sign in instead',
  },
  'sign-in refused': {
    ...SIGNED_OUT,
    steps: ({page}) => signIn(page, 'sam@example.com', 'wrong password'),
    expected: /^Wrong/,
  },
  'sign-in offline': {
    ...SIGNED_OUT,
    faults: {'*': 'unreachable'},
    steps: ({page}) => signIn(page, 'sam@example.com', 'any password'),
    expected: /We can’t reach Sotto/,
  },
  'password reset': {
    ...SIGNED_OUT,
    async steps({page}) {
      await getButton(page, 'Sign in').click();
      await getButton(page, 'Forgot your password?').click();
    },
    expected: 'Reset your password',
  },
  'handle empty': {...WITHOUT_HANDLE, expected: 'Pick your handle'},
  'handle available': {
    ...WITHOUT_HANDLE,
    steps: ({page}) => getField(page, 'Handle').fill('sam_q'),
    expected: 'It’s available',
  },
  'handle longest': {
    ...WITHOUT_HANDLE,
    steps: ({page}) => getField(page, 'Handle').fill('w'.repeat(20)),
    expected: 'It’s available',
  },
  'handle taken': {
    ...WITHOUT_HANDLE,
    steps: ({page}) => getField(page, 'Handle').fill('sam'),
    expected: 'That handle is taken.',
  },
  'account loading': {
    faults: {'*': 'hang'},
    expected: page => page.getByLabel('Loading'),
  },
  'account error': {faults: {'*': 'unreachable'}, expected: 'This didn’t load'},
});
