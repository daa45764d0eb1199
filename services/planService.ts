import type { PlanService } from './types';

/** Plans are sold on the website, so the workspace is their only source. */
export const workspacePlanService: PlanService = {
  getPlan: workspace => workspace.account,
};
