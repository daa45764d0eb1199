import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Fill, Row } from '../../theme/layout';
import { radius } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Body } from '../../theme/typography';

export const CODE_DIGIT_COUNT = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One transparent input over six boxes, so that paste and autofill work. */
export function CodeInput({
  code,
  hasError,
  onChange,
}: CodeInputProps): ReactElement {
  const { isDark } = useTheme();

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Typing after a complete code starts a new one.
    const startIndex =
      code.length === CODE_DIGIT_COUNT && digits.length > CODE_DIGIT_COUNT
        ? CODE_DIGIT_COUNT
        : 0;
    const nextCode = digits.slice(startIndex, startIndex + CODE_DIGIT_COUNT);
    if (nextCode !== code) {
      onChange(nextCode);
    }
  }

  function getBorderColor(index: number): ColorName {
    if (hasError) {
      return 'danger';
    }
    return index === code.length ? 'accent' : 'surfaceRaised';
  }

  return (
    <Row $gap="sm">
      {Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => (
        <DigitBox key={index} aria-hidden $borderColor={getBorderColor(index)}>
          <Digit>{code[index]}</Digit>
        </DigitBox>
      ))}
      <TransparentInput
        style={StyleSheet.absoluteFill}
        aria-label="Sign-in code"
        value={code}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoFocus
        caretHidden
      />
    </Row>
  );
}

const DigitBox = styled(Fill)<{ $borderColor: ColorName }>`
  min-height: 60px;
  align-self: stretch;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.control}px;
  border: 2px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Digit = styled(Body)`
  font-size: 26px;
  line-height: 32px;
`;

// iOS delivers no touches to a view with an opacity below 0.01.
const TransparentInput = styled.TextInput`
  color: transparent;
  opacity: 0.02;
`;
