import type { PlanStatus } from '../../model/plan';
import type { Workspace } from '../../model/workspace';
import type { PlanService } from '../../services/types';

/** Returns `planStatus` when a test has set it, and otherwise the workspace's. */
export class FakePlanService implements PlanService {
  planStatus?: PlanStatus;

  getPlan({ account }: Workspace) {
    return { ...account, planStatus: this.planStatus ?? account.planStatus };
  }
}
