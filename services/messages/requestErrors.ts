import { formatCount } from '../../domain/formats';
import { type FailureCode, getFailureCode, getRetryAfterSeconds } from '../api/requestFailure';

const SERVER_FAILURE = 'Something went wrong on our side. Try again in a moment.';

const MESSAGES: Partial<Record<FailureCode, string>> = {
  timeout: 'This is taking too long. Check your connection and try again.',
  unreachable: 'Couldn’t reach Degchi. Check your connection and try again.',
  wrong_code: 'That code isn’t right. Check the latest email and try again.',
  code_expired: 'That code has expired. Send a new one to continue.',
  code_attempts_exhausted: 'Too many wrong tries. Send a new code to continue.',
  mail_unavailable: 'We couldn’t send the email just now. Try again in a moment.',
  invalid_token: 'You’ve been signed out. Sign in again to continue.',
  account_deleted: 'This account has been deleted.',
  invalid_purchase: 'The store didn’t confirm this purchase, so Plus hasn’t started.',
  purchase_owned_by_another_account:
    'This purchase belongs to another Degchi account. Sign in with that email to use it.',
  store_unavailable: 'The store isn’t answering. Try again in a moment.',
};

function describeDuration(seconds: number): string {
  const minuteCount = Math.ceil(seconds / 60);
  const hourCount = Math.ceil(minuteCount / 60);
  return minuteCount <= 90 ? formatCount(minuteCount, 'minute') : `${hourCount} hours`;
}

/** Words the failure of a request, or of the local steps around it, for the user. */
export function describeRequestError(error: unknown): string {
  const code = getFailureCode(error);
  if (code === null) {
    return 'Something went wrong on this phone. Try again.';
  }
  if (code === 'rate_limited') {
    const duration = describeDuration(getRetryAfterSeconds(error) ?? 60);
    return `Too many tries. Wait ${duration}, then try again.`;
  }
  return MESSAGES[code] ?? SERVER_FAILURE;
}
