import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWriteRestriction } from '../../hooks/usePlan';
import type { PartialReleaseDetail } from '../../model/release';
import { Button, ButtonRow } from '../common/Button';
import { RestrictionNote } from '../common/RestrictionNote';
import { CheckControl } from './CheckControl';

export function ReleaseActions({
  release,
}: {
  release: PartialReleaseDetail;
}): ReactElement {
  const navigation = useNavigation();
  const restriction = useWriteRestriction();
  const { id: releaseId, activeMoveId } = release;
  const isReadOnly = restriction === 'read_only';

  return (
    <>
      <CheckControl release={release} isDisabled={restriction !== undefined} />
      <ButtonRow>
        <Button
          icon="file-document-edit-outline"
          label="Start report"
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('ReportWizard', { releaseId })}
        />
        {activeMoveId ? (
          <Button
            icon="swap-horizontal"
            label="Open move"
            onPress={() =>
              navigation.navigate('MoveDetail', { moveId: activeMoveId })
            }
          />
        ) : (
          <Button
            icon="swap-horizontal"
            label="Start move"
            isDisabled={restriction !== undefined}
            onPress={() => navigation.navigate('MoveForm', { releaseId })}
          />
        )}
      </ButtonRow>
      <RestrictionNote
        restriction={restriction}
        action={
          isReadOnly
            ? 'start a check, a report or a move'
            : 'start a check or a move'
        }
      />
    </>
  );
}
