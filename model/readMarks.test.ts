import { buildAlertGroup } from '../test/fixtures/alerts';
import { createGroupReadMark } from './readMarks';

const group = buildAlertGroup({ detectedAt: '2027-01-08T13:15:00.123456Z' });

it.each([
  ['2027-01-08T14:00:00.000Z', '2027-01-08T14:00:00.000Z'],
  ['2027-01-08T13:00:00.000Z', '2027-01-08T13:15:00.123456Z'],
])('with the phone clock at %s, readAt is %s', (phoneTime, expectedReadAt) => {
  expect(createGroupReadMark(group, phoneTime)).toMatchObject({
    readAt: expectedReadAt,
  });
});
