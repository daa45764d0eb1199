import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { describeMovePlatform } from '../../formatters/moves';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirmMovePlatform } from '../../hooks/useMoves';
import { useOpenMusicLink } from '../../hooks/useOpenMusicLink';
import { useWriteRestriction } from '../../hooks/usePlan';
import {
  canConfirmPlatform,
  isMoveActive,
  type Move,
  type MovePlatform,
} from '../../model/move';
import { Column } from '../../theme/layout';
import { radius } from '../../theme/metrics';
import { Body } from '../../theme/typography';
import { Button } from '../common/Button';
import { FieldDiff } from '../common/FieldDiff';
import { Footnote } from '../common/Footnote';
import { RestrictionNote } from '../common/RestrictionNote';
import { WriteError } from '../common/ResultMessage';

export function MovePlatformDetails({
  move,
  row,
}: {
  move: Move;
  row: MovePlatform;
}): ReactElement {
  const openMusicLink = useOpenMusicLink();
  const restriction = useWriteRestriction();
  const confirmation = useConfirmMovePlatform(move.id, row.platform);
  const { explanation, nextStep } = describeMovePlatform(row);
  useAnnouncement(confirmation.isSuccess ? explanation : undefined);
  const { url, provider, differences } = row;
  const isOnWrongProfile = row.unverifiedReason === 'wrong_profile';

  return (
    <ScrollView>
      <Column $gap="md">
        <Body>
          {nextStep && isMoveActive(move)
            ? `${explanation} ${nextStep}`
            : explanation}
        </Body>
        {provider ? (
          <Footnote icon="truck-outline" text={`Provided by ${provider}`} />
        ) : null}
        {differences.map(difference => (
          <DiffOutline key={difference.field}>
            <FieldDiff change={difference} variant="mismatch" />
          </DiffOutline>
        ))}
        {url ? (
          <Button
            icon="open-in-new"
            label={`Open on ${PLATFORM_NAMES[row.platform]}`}
            onPress={() => openMusicLink(url)}
          />
        ) : null}
        {canConfirmPlatform(move, row) && (
          <>
            <WriteError
              action="confirm the new version"
              error={confirmation.error}
            />
            <Button
              variant={
                row.state === 'found' && !isOnWrongProfile ? 'filled' : 'subtle'
              }
              icon="check"
              label={
                isOnWrongProfile
                  ? "It's on my profile"
                  : 'I see the new version'
              }
              isDisabled={restriction !== undefined}
              isBusy={confirmation.isPending}
              onPress={confirmation.mutate}
            />
            <RestrictionNote restriction={restriction} action="confirm it" />
          </>
        )}
      </Column>
    </ScrollView>
  );
}

// A panel has the sheet's own colour.
const DiffOutline = styled.View`
  border-radius: ${radius.panel}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
`;
