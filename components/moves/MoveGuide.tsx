import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { MoveReason } from '../../model/move';
import { Fill, Row } from '../../theme/layout';
import { Caption, CaptionStrong } from '../../theme/typography';
import { HelpDisclosure } from '../common/HelpDisclosure';

const STEPS_BY_REASON: Record<MoveReason, string[]> = {
  distributor_switch: [
    'Keep the old account paid and the old version live. Note your play counts.',
    'Upload the same audio with the titles, UPC, ISRCs and original date in your move kit, and choose your existing artist profiles.',
    'Wait until both versions have been live for five days.',
    'Compare play counts on Spotify. Equal counts show that the versions are linked.',
    'Only then ask the old distributor for the takedown, and finish the move here.',
    'Keep the old account open until its last royalties arrive.',
  ],
  reupload: [
    'Find out why it was taken down. A lapsed payment or a copyright claim has to be settled first, and may need no new upload.',
    'Upload the same audio with the titles, UPC, ISRCs and original date in your move kit, unless your distributor requires new codes.',
    "Wait for each platform to match, and confirm the ones we can't verify.",
    'Check your play counts, then finish the move here.',
  ],
};

export function MoveGuide({ reason }: { reason: MoveReason }): ReactElement {
  return (
    <HelpDisclosure label="The order of steps">
      {STEPS_BY_REASON[reason].map((step, index) => (
        <Step key={step} $gap="md" accessible>
          <CaptionStrong $color="link">{index + 1}</CaptionStrong>
          <Fill>
            <Caption $color="textPrimary">{step}</Caption>
          </Fill>
        </Step>
      ))}
    </HelpDisclosure>
  );
}

const Step = styled(Row)`
  align-items: flex-start;
`;
