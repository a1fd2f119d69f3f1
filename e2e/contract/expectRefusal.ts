import {expect} from '@playwright/test';

import {REFUSALS} from '../../dev/server/errors';

/** Also compares the status and wording, so that screen tests see the same text as users. */
export async function expectRefusal(
  response: Promise<unknown>,
  code: keyof typeof REFUSALS,
): Promise<void> {
  const [status, userMessage] = REFUSALS[code];
  await expect(response).rejects.toMatchObject({status, code, userMessage});
}
