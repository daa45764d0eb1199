import type { ReactElement } from 'react';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMarkNotDelivered } from '../../hooks/useListings';
import { useWriteRestriction } from '../../hooks/usePlan';
import { canMarkNotDelivered, type PartialListing } from '../../model/release';
import { Body } from '../../theme/typography';
import { Button } from '../common/Button';
import { RestrictionNote } from '../common/RestrictionNote';
import { WriteError } from '../common/ResultMessage';
import { Section } from '../common/Section';

interface DeliveryControlProps {
  releaseId: string;
  listing: PartialListing;
}

/** Marks a listing that was never live as not delivered, or undoes the mark. */
export function DeliveryControl({
  releaseId,
  listing,
}: DeliveryControlProps): ReactElement | null {
  const markNotDelivered = useMarkNotDelivered(releaseId, listing.platform);
  const restriction = useWriteRestriction();
  const platformName = PLATFORM_NAMES[listing.platform];
  const isMarked = listing.state === 'not_delivered';
  const explanation = isMarked
    ? `Marked as not delivered. It no longer counts as missing on ${platformName}. If it appears there, we'll watch it again.`
    : `Was this release never sent to ${platformName}, or not accepted there? Mark it, and it stops counting as missing. You can undo this.`;
  useAnnouncement(markNotDelivered.isSuccess ? explanation : undefined);

  if (!isMarked && !canMarkNotDelivered(listing)) {
    return null;
  }
  const action = isMarked ? 'undo the mark' : 'mark it as not delivered';
  return (
    <Section title="Delivery">
      <Body>{explanation}</Body>
      <Button
        icon={isMarked ? 'undo' : 'minus-circle-outline'}
        label={isMarked ? 'Undo' : 'Not delivered here'}
        isBusy={markNotDelivered.isPending}
        isDisabled={restriction !== undefined}
        onPress={() => markNotDelivered.mutate(!isMarked)}
      />
      <RestrictionNote restriction={restriction} action={action} />
      <WriteError action={action} error={markNotDelivered.error} />
    </Section>
  );
}
