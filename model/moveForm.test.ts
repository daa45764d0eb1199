import { validateMoveForm } from './moveForm';

it.each([
  ['distributor_switch', 'distrokid', 'routenote', []],
  ['distributor_switch', 'distrokid', '', ['newDistributorId']],
  ['distributor_switch', 'distrokid', 'distrokid', ['newDistributorId']],
  ['distributor_switch', 'other', 'other', []],
  ['reupload', 'distrokid', 'distrokid', []],
] as const)(
  'a %s from "%s" to "%s" has errors in %j',
  (reason, currentDistributorId, newDistributorId, expectedFields) => {
    const values = {
      releaseId: 'release-1',
      expectedDate: '2027-01-22',
      reason,
      newDistributorId,
    };

    expect(Object.keys(validateMoveForm(values, currentDistributorId))).toEqual(
      expectedFields,
    );
  },
);
