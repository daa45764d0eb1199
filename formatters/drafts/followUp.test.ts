import { buildSentReport } from '../../test/fixtures/reports';
import { draftFollowUp } from './followUp';

it('quotes the first message with its date', () => {
  expect(draftFollowUp(buildSentReport(), 'Harbor Lanterns').body).toContain(
    '--- My message of 5 Jan 2027 ---\n\nStored body',
  );
});

it.each([
  ['present', true],
  ['unknown', false],
] as const)(
  'with the problem %s, the claim that it is unfixed is %s',
  (problemState, expected) => {
    const { body } = draftFollowUp(
      buildSentReport({ problemState }),
      'Harbor Lanterns',
    );

    expect(body.includes('has not been fixed')).toBe(expected);
  },
);
