import { useState, type ReactElement } from 'react';
import { formatFinishWarning } from '../../formatters/moveVerdict';
import { useCancelMove, useFinishMove } from '../../hooks/useMoves';
import { useWriteRestriction } from '../../hooks/usePlan';
import { isMoveComplete, type Move } from '../../model/move';
import { Button, ButtonRow } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { RestrictionNote } from '../common/RestrictionNote';
import { WriteError } from '../common/ResultMessage';
import { ScreenFooter } from '../layout/ScreenContainer';

export function MoveActions({ move }: { move: Move }): ReactElement {
  const restriction = useWriteRestriction();
  const cancel = useCancelMove(move.id);
  const finish = useFinishMove(move.id);
  const [visibleSheet, setVisibleSheet] = useState<'cancel' | 'finish'>();
  const isDisabled =
    restriction !== undefined || cancel.isPending || finish.isPending;
  const closeSheet = (): void => setVisibleSheet(undefined);

  return (
    <ScreenFooter>
      <WriteError action="cancel the move" error={cancel.error} />
      <WriteError action="finish the move" error={finish.error} />
      <RestrictionNote restriction={restriction} action="end this move" />
      <ButtonRow>
        <Button
          variant="subtle"
          label="Cancel move"
          isDisabled={isDisabled}
          isBusy={cancel.isPending}
          onPress={() => setVisibleSheet('cancel')}
        />
        <Button
          variant={isMoveComplete(move) ? 'filled' : 'subtle'}
          label="Finish move"
          isDisabled={isDisabled}
          isBusy={finish.isPending}
          onPress={
            isMoveComplete(move)
              ? finish.mutate
              : () => setVisibleSheet('finish')
          }
        />
      </ButtonRow>
      <ConfirmSheet
        isVisible={visibleSheet === 'cancel'}
        title="Cancel this move?"
        message="We'll stop watching for the new version and leave the release as it is. Nothing changes at your distributors."
        cancelLabel="Keep watching"
        confirmLabel="Stop watching"
        isDestructive
        onConfirm={cancel.mutate}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'finish'}
        title="Finish this move early?"
        message={formatFinishWarning(move)}
        cancelLabel="Keep watching"
        confirmLabel="Finish anyway"
        isDestructive
        onConfirm={finish.mutate}
        onClose={closeSheet}
      />
    </ScreenFooter>
  );
}
