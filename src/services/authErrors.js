import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { AppError, serverError } from '../utils/errors';

export const DEACTIVATED = 'This account has been deactivated. Ask your manager or the owner.';
export const TOO_MANY_TRIES = 'Too many tries. Wait a minute, then try again.';

const PROBLEMS = {
  invalid_credentials: ['Email or password is incorrect.'],
  user_banned: [DEACTIVATED],
  too_many_tries: [TOO_MANY_TRIES],
  // Auth gives one answer for a wrong code and an old one.
  otp_expired: ['That code is wrong or has expired. Check it, or send a new one.', 'code'],
  weak_password: [
    'That password is too easy to guess. Choose a longer, less common one.',
    'password',
  ],
  same_password: ['Choose a password that is different from your current one.', 'password'],
};

function toAuthError(error) {
  if (isAuthRetryableFetchError(error)) {
    return new AppError('Could not reach the server. Check your connection.', { code: 'offline' });
  }
  const [message, field] = PROBLEMS[error.status === 429 ? 'too_many_tries' : error.code] ?? [];
  return message ? new AppError(message, { code: error.code, field }) : serverError();
}

export async function callAuth(asking) {
  const { data, error } = await asking;
  if (error) throw toAuthError(error);
  return data;
}
