import moment from 'moment';
import type { Plan, PlanStatus } from '../model/plan';
import { formatCount } from './text';

export const PLAN_STATUS_LABELS: Record<PlanStatus, string> = {
  trial: 'Trial',
  active: 'Active',
  past_due: 'Payment past due',
  canceled: 'Canceled',
  none: 'No active plan',
};

export const PLAN_STATUS_DESCRIPTIONS: Record<PlanStatus, string> = {
  trial:
    'Everything works during your trial. When it ends, checks stop and your history stays.',
  active:
    'Stillspin checks your releases and tells you when something changes.',
  past_due:
    'Everything still works. If the plan ends, checks stop and your history stays.',
  canceled: 'You can still read your releases, alerts and reports.',
  none: 'Stillspin checks your releases only while you have a plan.',
};

/** "Label · Active" or "Trial · 14 days left" */
export function formatPlanSummary({
  planName,
  planStatus,
  trialEndsAt,
}: Plan): string {
  switch (planStatus) {
    case 'none':
      return PLAN_STATUS_LABELS.none;
    case 'trial': {
      const dayCount = Math.ceil(
        moment(trialEndsAt).diff(moment(), 'days', true),
      );
      return `Trial · ${formatCount(Math.max(0, dayCount), 'day')} left`;
    }
    default:
      return `${planName} · ${PLAN_STATUS_LABELS[planStatus]}`;
  }
}
