import type { Schemas } from './schemas';

export type PlanStatus = Schemas['PlanStatus'];
export type Plan = Pick<
  Schemas['Account'],
  'planName' | 'planStatus' | 'trialEndsAt'
>;

export function isPlanReadOnly({ planStatus }: Plan): boolean {
  return planStatus === 'none' || planStatus === 'canceled';
}
