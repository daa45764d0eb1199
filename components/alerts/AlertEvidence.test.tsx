import { screen } from '@testing-library/react-native';
import type { Alert } from '../../model/alert';
import type { PlatformCode } from '../../model/platform';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildAlert, buildAlertGroup } from '../../test/fixtures/alerts';
import { buildPage } from '../../test/fixtures/page';
import { buildRelease } from '../../test/fixtures/releases';
import { renderAlert } from '../../test/renderAlert';

interface EvidenceCase {
  name: string;
  alert: Partial<Alert>;
  expectedTexts: string[];
}

const EVIDENCE_CASES: EvidenceCase[] = [
  {
    name: 'a removed release',
    alert: {},
    expectedTexts: [
      'Today 12:05',
      'Today 13:05',
      'Not found again',
      'Today 13:15',
      'Ask DistroKid to send it to Deezer again.',
    ],
  },
  {
    name: 'a blocked release',
    alert: { kind: 'market_blocked' },
    expectedTexts: ['Not playable', 'Not playable again'],
  },
  {
    name: 'an unplayable track',
    alert: {
      kind: 'track_unplayable',
      evidence: {
        recordings: [{ title: 'Night Ferry', isrc: 'ZZTST2600002' }],
      },
    },
    expectedTexts: ['Night Ferry', 'ISRC ZZTST2600002'],
  },
  {
    name: 'a release-day no-show',
    alert: { kind: 'release_no_show', evidence: {} },
    expectedTexts: ['Detected', 'Today 13:15'],
  },
  {
    name: 'a foreign release compared by title',
    alert: {
      type: 'wrong_credit',
      kind: 'foreign_release',
      platform: 'pandora',
      evidence: {
        foundTitle: 'Midnight Drive',
        matchedBy: 'title',
        recordings: [{ title: 'Exit Ramp', isrc: '' }],
      },
    },
    expectedTexts: [
      'Midnight Drive',
      'Exit Ramp',
      "Compared by title, because Pandora didn't show an ISRC.",
    ],
  },
  {
    name: 'a misfiled release',
    alert: {
      type: 'wrong_credit',
      kind: 'misfiled_release',
      evidence: { foundArtistName: 'The Harbor Lanterns' },
    },
    expectedTexts: [
      'The Harbor Lanterns',
      "The profile it's on",
      'Your profile',
    ],
  },
  {
    name: 'changed details',
    alert: {
      type: 'detail_change',
      kind: 'details_changed',
      evidence: {
        changes: [{ field: 'date', before: '2026-02-13', after: '2027-01-05' }],
      },
    },
    expectedTexts: ['Before', '13 Feb 2026', 'Now', '5 Jan 2027'],
  },
  {
    name: 'a move mismatch',
    alert: {
      type: 'move_mismatch',
      kind: 'move_mismatch',
      evidence: {
        changes: [
          { field: 'upc', before: '198704112335', after: '197368550217' },
        ],
      },
    },
    expectedTexts: ['Expected', '198704112335', 'Found', '197368550217'],
  },
  {
    name: 'an alert whose details have expired',
    alert: { platform: 'youtube_music', evidence: { isExpired: true } },
    expectedTexts: [
      'The details have expired. YouTube Music limits how long we may keep them.',
    ],
  },
];

it.each(EVIDENCE_CASES)(
  'shows the evidence of $name',
  async ({ alert, expectedTexts }) => {
    await renderAlert(buildAlertGroup({ firstAlert: buildAlert(alert) }));

    for (const text of expectedTexts) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  },
);

it('says where a removed release is still live', async () => {
  const services = createFakeServices();
  const release = buildRelease({
    listingOverrides: { deezer: { state: 'missing' } },
  });
  services.api.respond('get', '/artists/{id}/releases', buildPage([release]));

  await renderAlert(buildAlertGroup(), services);

  expect(
    screen.getByText('Still live on the other 7 platforms'),
  ).toBeOnTheScreen();
});

describe('a group of takedowns', () => {
  function buildTakedown(releaseNumber: number, platform: PlatformCode) {
    return buildAlert({
      id: `alert-${releaseNumber}-${platform}`,
      releaseId: `release-${releaseNumber}`,
      releaseTitle: `Volume ${releaseNumber}`,
      platform,
      evidence: { url: `https://music.example.test/${platform}` },
    });
  }

  function renderGroup() {
    const services = createFakeServices();
    const alerts: Alert[] = [
      ...[1, 2, 3, 4, 5].map(number => buildTakedown(number, 'deezer')),
      buildTakedown(1, 'tidal'),
      { ...buildTakedown(6, 'deezer'), state: 'resolved' },
    ];
    services.api.respond('get', '/artists/{id}/alerts', buildPage(alerts));
    const group = buildAlertGroup({
      firstAlert: alerts[0],
      alertCount: 6,
      releaseCount: 5,
      platforms: ['deezer', 'tidal'],
    });
    return renderAlert(group, services);
  }

  it('names the platforms of each release', async () => {
    await renderGroup();

    expect(
      await screen.findByLabelText('Volume 1, Deezer and TIDAL'),
    ).toBeOnTheScreen();
  });

  it('expands to every release that is still affected', async () => {
    const { user } = await renderGroup();

    await user.press(await screen.findByLabelText('Show 2 more'));

    expect(screen.getAllByLabelText(/^Volume/)).toHaveLength(5);
  });

  it('opens the page of the chosen platform', async () => {
    const { services, user } = await renderGroup();

    await user.press(await screen.findByLabelText('TIDAL'));
    await user.press(screen.getByLabelText('See the page on TIDAL'));

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
      'https://music.example.test/tidal',
    );
  });
});
