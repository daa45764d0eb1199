import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '../../theme/layout';
import { Body } from '../../theme/typography';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';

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
          {/* Cancel is last, because the second tap of a double tap on a footer button lands there. */}
          <Column $gap="sm">
            <Button
              variant={isDestructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={confirmAction}
            />
            <Button
              variant="subtle"
              label={cancelLabel}
              onPress={sheetProps.onClose}
            />
          </Column>
        </Column>
      </ScrollView>
    </BottomSheet>
  );
}
