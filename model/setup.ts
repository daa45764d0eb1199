import { isPlanReadOnly, type Plan } from './plan';
import { hasReleases, type Workspace } from './workspace';

/** Each step is also the name of the website page that completes it. */
export const SETUP_STEPS = [
  'plan',
  'artists',
  'distributor',
  'import',
] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export function listPendingSteps(
  workspace: Workspace,
  plan: Plan,
): SetupStep[] {
  const isDone: Record<SetupStep, boolean> = {
    plan: !isPlanReadOnly(plan),
    artists: workspace.artists.length > 0,
    distributor: workspace.artists.some(artist => artist.distributorId),
    import: hasReleases(workspace),
  };
  return SETUP_STEPS.filter(step => !isDone[step]);
}
