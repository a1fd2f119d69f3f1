import {EMAIL_CODE} from '../../dev/server/routes/auth';
import {getButton, signIn, submitSignUpForm} from '../support/appSteps';
import {defineAppShots} from './harness/appShots';

function enterCode(email: string, code: string) {
  return async ({page}) => {
    await submitSignUpForm(page, email);
    await page.getByRole('textbox', {name: 'Code'}).fill(code);
  };
}

function typeHandle(handle: string) {
  return ({page}) => page.getByRole('textbox', {name: 'Handle'}).fill(handle);
}

const signedOut = {isSignedIn: false};
const withoutHandle = {
  owner: {handle: null},
  otherOwners: [{email: 'other@example.com', handle: 'sam'}],
};

defineAppShots({
  welcome: {...signedOut, expected: 'Get my link'},
  'sign-up': {
    ...signedOut,
    steps: ({page}) => getButton(page, 'Get my link').click(),
    expected: 'Create your account',
  },
  'sign-up invalid': {
    ...signedOut,
    async steps({page}) {
      await getButton(page, 'Get my link').click();
      await getButton(page, 'Continue').click();
    },
    expected: 'Enter a password.',
  },
  'sign-up submitting': {
    ...signedOut,
    faults: {'POST /auth/code': 'hang'},
    steps: ({page}) => submitSignUpForm(page, 'new@example.com'),
    expected: page =>
      page.getByRole('button', {name: 'Continue', disabled: true}),
  },
  code: {
    ...signedOut,
    steps: enterCode('new@example.com', '481'),
    expected: 'Check your email',
  },
  'code for an existing account': {
    ...signedOut,
    steps: enterCode('sam@example.com', EMAIL_CODE),
    expected: 'Sign in instead',
  },
  'sign-in refused': {
    ...signedOut,
    steps: ({page}) => signIn(page, 'sam@example.com', 'wrong password'),
    expected: /^Wrong/,
  },
  'sign-in offline': {
    ...signedOut,
    faults: {'*': 'unreachable'},
    steps: ({page}) => signIn(page, 'sam@example.com', 'any password'),
    expected: /We can’t reach Sotto/,
  },
  'password reset': {
    ...signedOut,
    async steps({page}) {
      await getButton(page, 'Sign in').click();
      await getButton(page, 'Forgot your password?').click();
    },
    expected: 'Reset your password',
  },
  'handle empty': {...withoutHandle, expected: 'Pick your handle'},
  'handle available': {
    ...withoutHandle,
    steps: typeHandle('sam_q'),
    expected: 'It’s available',
  },
  'handle longest': {
    ...withoutHandle,
    steps: typeHandle('w'.repeat(20)),
    expected: 'It’s available',
  },
  'handle taken': {
    ...withoutHandle,
    steps: typeHandle('sam'),
    expected: 'That handle is taken.',
  },
  'account error': {faults: {'*': 'unreachable'}, expected: 'This didn’t load'},
});
