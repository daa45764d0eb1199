import { useState, type ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useMoves, useStartMove } from '../../hooks/useMoves';
import { useWriteRestriction } from '../../hooks/usePlan';
import type { Distributor } from '../../model/distributor';
import {
  DELIVERY_LEAD_TIME_DAYS,
  findActiveMove,
  getDateFromToday,
  type Move,
  type MoveReason,
} from '../../model/move';
import { validateMoveForm, type MoveFormValues } from '../../model/moveForm';
import type { Release } from '../../model/release';
import { Column } from '../../theme/layout';
import { Body, Heading } from '../../theme/typography';
import { Button } from '../common/Button';
import { ListPanel } from '../common/ListPanel';
import { RestrictionNote } from '../common/RestrictionNote';
import { ResultMessage, WriteError } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { ChoiceRow } from '../fields/ChoiceRow';
import { DateInput } from '../fields/DateInput';
import { FormErrorSummary } from '../fields/FormErrorSummary';
import { FormField } from '../fields/FormField';
import { PickerField } from '../fields/PickerField';
import { ReleaseField } from '../fields/ReleaseField';
import { ScreenFooter } from '../layout/ScreenContainer';

const REASON_CHOICES: {
  reason: MoveReason;
  title: string;
  subtitle: string;
}[] = [
  {
    reason: 'distributor_switch',
    title: 'Distributor switch',
    subtitle: "It's live, and I'm moving it",
  },
  {
    reason: 'reupload',
    title: 'Re-upload',
    subtitle: "It was taken down, and I'm restoring it",
  },
];

interface MoveFormProps {
  initialValues: Partial<Pick<MoveFormValues, 'releaseId' | 'reason'>>;
  releases: Release[];
  distributors: Distributor[];
  onOpenMove(move: Move): void;
}

export function MoveForm({
  initialValues,
  releases,
  distributors,
  onOpenMove,
}: MoveFormProps): ReactElement {
  const artist = useCurrentArtist();
  const restriction = useWriteRestriction();
  const { data: moves = [] } = useMoves(artist.id);
  const start = useStartMove(artist.id);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [values, setValues] = useState<MoveFormValues>({
    releaseId: initialValues.releaseId ?? '',
    reason: initialValues.reason ?? 'distributor_switch',
    newDistributorId: '',
    expectedDate: getDateFromToday(DELIVERY_LEAD_TIME_DAYS),
  });

  const release = releases.find(({ id }) => id === values.releaseId);
  const errors = validateMoveForm(
    values,
    release?.distributorId ?? artist.distributorId,
  );
  const shownErrors = areErrorsShown ? errors : {};
  const isStarting = start.isPending || start.isSuccess;
  const conflictingMove = isStarting
    ? undefined
    : findActiveMove(moves, values.releaseId);

  function changeValues(changes: Partial<MoveFormValues>): void {
    setValues({ ...values, ...changes });
  }

  function submitForm(): void {
    setAreErrorsShown(true);
    if (Object.keys(errors).length === 0) {
      start.mutate(values, { onSuccess: onOpenMove });
    }
  }

  return (
    <>
      <ScrollContent>
        <Column $gap="xs">
          <Heading>Start a move</Heading>
          <Body $color="textSecondary">
            Do this before you upload, so that we can tell the new version from
            the old one.
          </Body>
        </Column>
        <ReleaseField
          label="Release"
          error={shownErrors.releaseId}
          releases={releases}
          selectedIds={[values.releaseId]}
          onChange={([releaseId]) => changeValues({ releaseId })}
        />
        {conflictingMove && (
          <ResultMessage
            tone="warning"
            title="This release already has a move in progress."
            actions={[
              {
                label: 'Open that move',
                onPress: () => onOpenMove(conflictingMove),
              },
            ]}
          />
        )}
        <FormField label="Reason">
          <ListPanel>
            {REASON_CHOICES.map(({ reason, ...text }) => (
              <ChoiceRow
                key={reason}
                {...text}
                role="radio"
                isChecked={values.reason === reason}
                onPress={() => changeValues({ reason })}
              />
            ))}
          </ListPanel>
        </FormField>
        <PickerField
          label="New distributor"
          placeholder="Choose a distributor"
          error={shownErrors.newDistributorId}
          options={distributors.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={values.newDistributorId}
          onChange={newDistributorId => changeValues({ newDistributorId })}
        />
        <DateInput
          label="Expected date"
          hint="When the new version should be live. A delivery can take two weeks."
          value={values.expectedDate}
          minimumDate={getDateFromToday(0)}
          onChange={expectedDate => changeValues({ expectedDate })}
        />
      </ScrollContent>
      <ScreenFooter>
        <FormErrorSummary errors={shownErrors} />
        <WriteError action="start the move" error={start.error} />
        <RestrictionNote restriction={restriction} action="start a move" />
        <Button
          variant="filled"
          icon="swap-horizontal"
          label="Start move"
          isDisabled={
            restriction !== undefined || conflictingMove !== undefined
          }
          isBusy={isStarting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}
