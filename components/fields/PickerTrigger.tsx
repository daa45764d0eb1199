import { Picker } from '@react-native-picker/picker';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import type { Option } from '../common/Option';
import { Touchable } from '../common/Touchable';

const NO_SELECTION: Option<string> = { value: '', label: 'Choose…' };

export interface PickerTriggerProps {
  label: string;
  options: readonly Option<string>[];
  value: string | undefined;
  onChange(value: string): void;
  isDisabled?: boolean;
}

/** Makes its children open the system picker: a wheel on iOS and a dialog on Android. */
export const PickerTrigger =
  Platform.OS === 'ios' ? WheelTrigger : DialogTrigger;

function WheelTrigger({
  label,
  options,
  value,
  onChange,
  isDisabled,
  children,
}: PropsWithChildren<PickerTriggerProps>): ReactElement {
  const { colors } = useTheme();
  // Undefined while the sheet is closed.
  const [wheelValue, setWheelValue] = useState<string>();
  const selectedLabel = options.find(option => option.value === value)?.label;

  function confirmSelection(): void {
    setWheelValue(undefined);
    if (wheelValue && wheelValue !== value) {
      onChange(wheelValue);
    }
  }

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedLabel}
        disabled={isDisabled}
        onPress={() => setWheelValue(value ?? NO_SELECTION.value)}
      >
        {children}
      </Touchable>
      <BottomSheet
        isVisible={wheelValue !== undefined}
        title={label}
        onClose={() => setWheelValue(undefined)}
      >
        <Picker
          testID="picker-wheel"
          selectedValue={wheelValue}
          onValueChange={setWheelValue}
          itemStyle={{ color: colors.textPrimary }}
        >
          {renderItems(options, value)}
        </Picker>
        <Button variant="filled" label="Done" onPress={confirmSelection} />
      </BottomSheet>
    </View>
  );
}

// Android's picker draws its own closed state, so it lies invisibly over the children.
function DialogTrigger({
  label,
  options,
  value,
  onChange,
  isDisabled,
  children,
}: PropsWithChildren<PickerTriggerProps>): ReactElement {
  function selectValue(selectedValue: string): void {
    if (selectedValue && selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  return (
    <View>
      <View
        importantForAccessibility="no"
        style={isDisabled && styles.disabled}
      >
        {children}
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        enabled={!isDisabled}
        selectedValue={value ?? NO_SELECTION.value}
        onValueChange={selectValue}
        style={styles.overlay}
      >
        {renderItems(options, value)}
      </Picker>
    </View>
  );
}

function renderItems(
  options: readonly Option<string>[],
  value: string | undefined,
): ReactElement[] {
  const items = value ? options : [NO_SELECTION, ...options];
  return items.map(option => <Picker.Item key={option.value} {...option} />);
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    backgroundColor: 'transparent',
    // TalkBack skips a view whose opacity is 0.
    opacity: 0.01,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
