import {HttpError} from './HttpError';

export const REFUSALS = {
  session_ended: [401, 'Your session has ended. Sign in again.'],
  forbidden: [403, 'You can only notify your own device.'],
  link_paused: [403, 'This link isn’t taking messages right now.'],
  read_only_session: [403, 'This browser can only read. Use the app.'],
  account_not_found: [404, 'No account uses this email. Sign up instead.'],
  ad_not_found: [404, 'This video is no longer available.'],
  conversation_not_found: [404, 'This conversation no longer exists'],
  link_not_found: [404, "This link doesn't exist"],
  message_not_found: [404, 'This message no longer exists.'],
  session_not_found: [404, 'That browser is no longer paired.'],
  term_not_found: [404, 'That’s no longer on your list.'],
  account_exists: [409, 'You already have an account. Sign in instead.'],
  device_not_registered: [409, 'Turn on notifications first.'],
  duplicate_term: [409, 'That’s already on your list.'],
  freezes_full: [409, 'You already have 2 freezes.'],
  handle_required: [409, 'Claim your handle first.'],
  handle_taken: [409, 'That handle is taken.'],
  term_list_full: [409, 'Your list is full at 200. Remove one to add another.'],
  empty_term: [422, 'Enter a word, phrase or emoji.'],
  empty_text: [422, 'Write something first.'],
  invalid_code: [422, 'That code is wrong or has expired.'],
  invalid_credentials: [422, 'Wrong email or password.'],
  invalid_handle: [422, 'Use 3 to 20 letters, numbers or underscores.'],
  invalid_reward: [422, 'This reward was already used or expired.'],
  message_refused: [422, "This message can't be sent."],
  purchase_refused: [422, 'Google Play didn’t confirm this purchase.'],
  text_too_long: [422, 'Keep it to 500 characters or fewer.'],
  rate_limited: [429, 'Try again later'],
} as const;

export function refuseRequest(code: keyof typeof REFUSALS): never {
  const [status, message] = REFUSALS[code];
  throw new HttpError(status, code, message);
}
