import {
  getErrorBody,
  isUnconfirmed,
  type ErrorCode,
} from '../services/api/ApiError';

const NEXT_STEPS: Partial<Record<ErrorCode, string>> = {
  read_only: 'Renew your plan on the website first.',
  not_found: 'It may have been removed on the website.',
  invalid_state: 'It was already updated somewhere else.',
  too_many_requests: 'Wait a moment, then try again.',
  report_deleted: 'It was deleted on another device.',
  report_incomplete: 'Check the recipient and the message.',
  move_active: 'This release already has a move in progress.',
};

export function getErrorNextStep(errorCode: ErrorCode | undefined): string {
  return (errorCode && NEXT_STEPS[errorCode]) ?? 'Try again.';
}

/**
 * Says what failed and whether anything was saved.
 * @param action Completes "Couldn't …", as in "start the check".
 */
export function formatWriteError(action: string, error: unknown): string {
  if (isUnconfirmed(error)) {
    return `We tried to ${action} but got no answer, so it's unconfirmed. Check your connection and try again.`;
  }
  return `Couldn't ${action}. Nothing was changed. ${getErrorNextStep(getErrorBody(error)?.code)}`;
}
