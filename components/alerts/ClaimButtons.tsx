import { useState, type ReactElement } from 'react';
import type { CloseAlertGroup } from '../../hooks/useAlerts';
import { useWriteRestriction } from '../../hooks/usePlan';
import type {
  AlertClosure,
  AlertGroup,
  RecordingClaim,
} from '../../model/alert';
import { Button, ButtonRow } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { Option } from '../common/Option';
import { Section } from '../common/Section';

const CLAIM_OPTIONS: Option<RecordingClaim>[] = [
  { value: 'mine', label: 'This is mine' },
  { value: 'featured', label: "I'm featured on it" },
];

interface ClaimButtonsProps {
  group: AlertGroup;
  closeGroup: CloseAlertGroup;
}

/** Lets the artist say that a foreign release belongs on their profile. */
export function ClaimButtons({
  group,
  closeGroup,
}: ClaimButtonsProps): ReactElement {
  const restriction = useWriteRestriction();
  const [unconfirmedClaim, setUnconfirmedClaim] = useState<AlertClosure>();
  const { isPending, variables, mutate } = closeGroup;

  return (
    <Section title="Does it belong there?">
      <ButtonRow>
        {CLAIM_OPTIONS.map(({ value, label }) => (
          <Button
            key={value}
            variant="subtle"
            label={label}
            isBusy={isPending && variables.claim === value}
            isDisabled={restriction !== undefined || isPending}
            onPress={() =>
              setUnconfirmedClaim({
                claim: value,
                detectedUntil: group.detectedAt,
              })
            }
          />
        ))}
      </ButtonRow>
      <ConfirmSheet
        isVisible={unconfirmedClaim !== undefined}
        title="Stop alerts for this release?"
        message="We'll dismiss it on every platform and won't warn you about its tracks again. To have it watched for takedowns, import it on the website."
        confirmLabel="Stop alerts"
        onClose={() => setUnconfirmedClaim(undefined)}
        onConfirm={() => unconfirmedClaim && mutate(unconfirmedClaim)}
      />
    </Section>
  );
}
