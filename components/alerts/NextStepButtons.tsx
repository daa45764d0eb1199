import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWriteRestriction } from '../../hooks/usePlan';
import { hasEnded, type AlertGroup } from '../../model/alert';
import { Button, ButtonRow } from '../common/Button';

/** Opens the flow that fixes the problem. A closed group keeps them until its problem has ended. */
export function NextStepButtons({
  group,
}: {
  group: AlertGroup;
}): ReactElement | null {
  const navigation = useNavigation();
  const restriction = useWriteRestriction();
  const { moveId, releaseId } = group.firstAlert;
  const variant = group.state === 'open' ? 'filled' : 'outlined';

  if (group.kind === 'move_mismatch' && moveId) {
    return (
      <Button
        variant={variant}
        icon="swap-horizontal"
        label="Open move"
        onPress={() => navigation.navigate('MoveDetail', { moveId })}
      />
    );
  }
  if (hasEnded(group)) {
    return null;
  }

  function startMove(): void {
    navigation.navigate('MoveForm', {
      releaseId: group.releaseCount === 1 ? releaseId : undefined,
      reason: 'reupload',
    });
  }

  return (
    <ButtonRow>
      <Button
        variant={variant}
        icon="file-document-edit-outline"
        label="Start report"
        isDisabled={restriction === 'read_only'}
        onPress={() =>
          navigation.navigate('ReportWizard', { alertGroupId: group.id })
        }
      />
      {group.type === 'takedown' && (
        <Button
          icon="swap-horizontal"
          label="Start move"
          isDisabled={restriction !== undefined}
          onPress={startMove}
        />
      )}
    </ButtonRow>
  );
}
