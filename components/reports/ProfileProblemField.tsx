import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../common/BottomSheet';
import { ListPanel } from '../common/ListPanel';
import { ChoiceRow } from '../fields/ChoiceRow';
import { FormField } from '../fields/FormField';
import {
  ReleaseChoices,
  type ReleaseChoicesProps,
} from '../fields/ReleaseChoices';

/** Chooses between another artist's music, which has no release ID, and one of the user's releases. */
export function ProfileProblemField(
  props: Omit<ReleaseChoicesProps, 'onDone'>,
): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const release = props.releases.find(({ id }) =>
    props.selectedIds.includes(id),
  );
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <FormField label="What happened">
      <ListPanel>
        <ChoiceRow
          role="radio"
          title="Someone else's music is on my profile"
          isChecked={!release}
          onPress={() => props.onChange([])}
        />
        <ChoiceRow
          role="radio"
          title="My release is on another profile"
          subtitle={release?.title}
          subtitleColor="link"
          isChecked={release !== undefined}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListPanel>
      <BottomSheet
        isVisible={isSheetVisible}
        title="Which release?"
        onClose={closeSheet}
      >
        <ReleaseChoices {...props} onDone={closeSheet} />
      </BottomSheet>
    </FormField>
  );
}
