import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { CODE_DIGIT_COUNT, parseCodeInput } from '../../model/signInCode';
import { Fill, Row } from '../../theme/layout';
import { MAX_HEADER_FONT_SCALE, radius } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Body } from '../../theme/typography';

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
    const nextCode = parseCodeInput(text, code);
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
          <Digit maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {code[index]}
          </Digit>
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
// With text this small, a tap on any box puts the caret after the last digit.
const TransparentInput = styled.TextInput`
  color: transparent;
  font-size: 1px;
  opacity: 0.02;
`;
