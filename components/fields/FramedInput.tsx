import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../common/Icon';
import { InputFrame } from './FormField';

export interface FramedInputProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  minHeight?: number;
}

export function FramedInput({
  icon,
  trailing,
  hasError,
  minHeight = 44,
  ...inputProps
}: FramedInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? 'accent' : undefined;
  return (
    <InputFrame $borderColor={hasError ? 'danger' : focusColor}>
      {icon && <Icon name={icon} />}
      <Input
        $minHeight={minHeight}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {trailing && <Trailing>{trailing}</Trailing>}
    </InputFrame>
  );
}

// A full-size touch target overlaps the border, so that the frame keeps its height.
const Trailing = styled.View`
  margin: -2px 0;
`;

const Input = styled.TextInput<{ $minHeight: number }>`
  flex: 1;
  min-width: 0;
  min-height: ${({ $minHeight }) => $minHeight}px;
  padding: 10px 0;
  font-size: 16px;
  color: ${({ theme }) => theme.colors.textPrimary};
`;
