import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '../../theme/layout';
import { Body } from '../../theme/typography';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button, ButtonRow } from './Button';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function confirmAction(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ScrollView>
        <Column $gap="xl">
          <Body $color="textSecondary">{message}</Body>
          <ButtonRow>
            <Button
              variant="subtle"
              label={cancelLabel}
              onPress={sheetProps.onClose}
            />
            <Button
              variant={isDestructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={confirmAction}
            />
          </ButtonRow>
        </Column>
      </ScrollView>
    </BottomSheet>
  );
}
