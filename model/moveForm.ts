import { isListedDistributor } from './distributor';
import type { MoveCreation } from './move';

/** An ID that has not been chosen is the empty string. */
export type MoveFormValues = MoveCreation;
type MoveFormErrors = Partial<Record<keyof MoveFormValues, string>>;

export function validateMoveForm(
  { releaseId, reason, newDistributorId }: MoveFormValues,
  currentDistributorId: string | undefined,
): MoveFormErrors {
  const errors: MoveFormErrors = {};
  if (!releaseId) {
    errors.releaseId = 'Choose a release.';
  }
  if (!newDistributorId) {
    errors.newDistributorId = 'Choose who delivers the new version.';
  }
  const isSameDistributor =
    newDistributorId === currentDistributorId &&
    isListedDistributor(newDistributorId);
  if (reason === 'distributor_switch' && isSameDistributor) {
    errors.newDistributorId =
      "That's the current distributor. Choose another, or choose Re-upload.";
  }
  return errors;
}
