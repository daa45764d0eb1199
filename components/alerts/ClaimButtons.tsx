import { useState, type ReactElement } from 'react';
import type { CloseAlertGroup } from '../../hooks/useAlerts';
import { useWriteRestriction } from '../../hooks/usePlan';
import type { RecordingClaim } from '../../model/alert';
import { Button, ButtonRow } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { Option } from '../common/Option';
import { Section } from '../common/Section';

const CLAIM_OPTIONS: Option<RecordingClaim>[] = [
  { value: 'mine', label: 'This is mine' },
  { value: 'featured', label: "I'm featured on it" },
];

/** Lets the artist say that a foreign release belongs on their profile. */
export function ClaimButtons({
  closeGroup,
}: {
  closeGroup: CloseAlertGroup;
}): ReactElement {
  const restriction = useWriteRestriction();
  const [unconfirmedClaim, setUnconfirmedClaim] = useState<RecordingClaim>();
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
            onPress={() => setUnconfirmedClaim(value)}
          />
        ))}
      </ButtonRow>
      <ConfirmSheet
        isVisible={unconfirmedClaim !== undefined}
        title="Stop alerts for this release?"
        message="We'll dismiss it on every platform and remember its tracks, so you won't be warned about them again."
        confirmLabel="Stop alerts"
        onClose={() => setUnconfirmedClaim(undefined)}
        onConfirm={() => mutate({ claim: unconfirmedClaim })}
      />
    </Section>
  );
}
