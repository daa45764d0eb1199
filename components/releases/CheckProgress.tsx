import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import {
  getLookupOutcome,
  isInProgress,
  type Check,
  type LookupOutcome,
} from '../../model/check';
import { Fill, Panel, Row } from '../../theme/layout';
import type { ColorName } from '../../theme/palettes';
import { Caption } from '../../theme/typography';
import { Icon, type IconName } from '../common/Icon';
import { PlatformMark } from '../common/PlatformMark';
import { SegmentBar } from '../common/SegmentBar';

const ICONS_BY_OUTCOME: Record<
  LookupOutcome,
  { name: IconName; color: ColorName }
> = {
  pending: { name: 'dots-horizontal', color: 'neutral' },
  found: { name: 'check-circle', color: 'success' },
  absent: { name: 'close-circle', color: 'warning' },
  inconclusive: { name: 'help-circle', color: 'neutral' },
};

export function CheckProgress({ check }: { check: Check }): ReactElement {
  const { platforms } = check;
  const finishedCount = platforms.filter(part => !isInProgress(part)).length;
  const progressText = `${finishedCount} of ${platforms.length} platforms checked`;
  return (
    <Panel $gap="sm" accessible role="progressbar" aria-label={progressText}>
      <Row>
        {platforms.map(({ platform }) => (
          <PlatformCell key={platform} $gap="sm">
            <PlatformMark platform={platform} />
            <Icon
              {...ICONS_BY_OUTCOME[getLookupOutcome(check, platform)]}
              size={16}
            />
          </PlatformCell>
        ))}
      </Row>
      <SegmentBar
        colors={platforms.map(part =>
          isInProgress(part) ? 'border' : 'accent',
        )}
      />
      <Caption $isCentered>{progressText}</Caption>
    </Panel>
  );
}

const PlatformCell = styled(Fill)`
  align-items: center;
`;
