import { useState, type ReactElement } from 'react';
import { formatCount, formatList } from '../../formatters/text';
import type { Release } from '../../model/release';
import { Fill } from '../../theme/layout';
import { BottomSheet } from '../common/BottomSheet';
import { CoverArt } from '../common/CoverArt';
import { Icon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { FormField, InputFrame, type FormFieldProps } from './FormField';
import { ReleaseChoices, type ReleaseChoicesProps } from './ReleaseChoices';

type ReleaseFieldProps = FormFieldProps & Omit<ReleaseChoicesProps, 'onDone'>;

/** Shows the selected releases and opens the searchable catalog in a sheet. */
export function ReleaseField({
  label,
  hint,
  error,
  ...choicesProps
}: ReleaseFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedReleases = choicesProps.releases.filter(({ id }) =>
    choicesProps.selectedIds.includes(id),
  );
  const summary = summarizeReleases(selectedReleases);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <FormField label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${summary.title}`}
        onPress={() => setIsSheetVisible(true)}
      >
        <InputFrame $borderColor={error ? 'danger' : undefined}>
          <Fill>
            <ListRow
              {...summary}
              leading={
                <CoverArt coverUrl={selectedReleases[0]?.coverUrl} size={44} />
              }
              trailing={<Icon name="chevron-down" />}
            />
          </Fill>
        </InputFrame>
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={closeSheet}
      >
        <ReleaseChoices {...choicesProps} onDone={closeSheet} />
      </BottomSheet>
    </FormField>
  );
}

function summarizeReleases([first, ...others]: Release[]): ListRowProps {
  if (!first) {
    return { title: 'Choose a release', titleColor: 'textSecondary' };
  }
  if (others.length === 0) {
    return { title: first.title, subtitle: `UPC ${first.upc}` };
  }
  return {
    title: `${others.length + 1} releases`,
    subtitle: formatList([first.title, formatCount(others.length, 'other')]),
  };
}
