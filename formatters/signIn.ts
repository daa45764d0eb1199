import { getErrorBody, isUnconfirmed } from '../services/api/ApiError';
import type { SignOutReason } from '../services/session/SessionManager';
import { formatTime } from './dates';
import { formatCount } from './text';

interface SignInMessage {
  title: string;
  detail?: string;
}

export const SIGN_OUT_MESSAGES: Partial<Record<SignOutReason, SignInMessage>> =
  {
    expired: {
      title: 'Your session ended',
      detail: 'Sign in again. Your drafts are still on this phone.',
    },
    deleted: {
      title: 'Deletion requested',
      detail:
        'We erase your account in 30 days. Until then you can cancel on the website.',
    },
  };

/** @param action Completes "Couldn't …" for a failure without its own message. */
export function formatSignInError(
  action: string,
  error: unknown,
): SignInMessage {
  const { code, remainingAttemptCount, nextAllowedAt } =
    getErrorBody(error) ?? {};
  switch (code) {
    case 'account_not_found':
      return { title: 'No account found — create one on the website' };
    case 'deletion_pending':
      return {
        title: 'This account is being deleted',
        detail: 'To keep it, sign in on the website and cancel the deletion.',
      };
    case 'wrong_code':
      return {
        title: "Code didn't match; try again",
        detail: nextAllowedAt
          ? `No tries left until ${formatTime(nextAllowedAt)}.`
          : `${formatCount(remainingAttemptCount ?? 0, 'try', 'tries')} left before a short wait.`,
      };
    case 'code_expired':
      return {
        title: 'That code has expired',
        detail: 'A code works once, for 10 minutes. Send a new one.',
      };
    case 'too_many_attempts':
      return {
        title: 'Too many wrong codes',
        detail: `You can try again at ${formatTime(nextAllowedAt)}.`,
      };
    case 'too_many_requests':
      return {
        title: 'Too many sign-in requests',
        detail: `You can try again at ${formatTime(nextAllowedAt)}.`,
      };
    case 'passkey_rejected':
      return {
        title: "That passkey didn't work",
        detail: 'It may have been removed. Sign in with a code instead.',
      };
    default:
      return {
        title: `Couldn't ${action}`,
        detail: isUnconfirmed(error)
          ? 'We got no answer. Check your connection and try again.'
          : 'Nothing was changed. Try again.',
      };
  }
}
