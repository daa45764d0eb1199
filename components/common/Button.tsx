import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { WrappingRow } from '../../theme/layout';
import { radius, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { BodyStrong } from '../../theme/typography';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { WrappingCell } from './WrappingCell';

const MIN_BUTTON_WIDTH = 112;

interface ButtonColors {
  label: ColorName;
  border?: ColorName;
  fill?: ColorName;
}

const COLORS_BY_VARIANT = {
  /** At most one per screen. */
  filled: { label: 'onAccent', border: 'accent', fill: 'accent' },
  outlined: { label: 'textPrimary', border: 'accent' },
  subtle: { label: 'textPrimary', border: 'border' },
  danger: { label: 'danger', border: 'danger' },
  text: { label: 'link' },
} satisfies Record<string, ButtonColors>;

/** A dimmed accent fill would make its label unreadable. */
const DISABLED_FILLED_COLORS: ButtonColors = {
  label: 'textPrimary',
  border: 'border',
  fill: 'border',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isDimmed = Boolean(isDisabled && !isBusy);
  const colors: ButtonColors =
    variant === 'filled' && isDimmed
      ? DISABLED_FILLED_COLORS
      : COLORS_BY_VARIANT[variant];
  return (
    <Frame
      $colors={colors}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmed={isDimmed}
      onPress={() => onPress()}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden color={theme.colors[colors.label]} />
      )}
      {icon && !isBusy && <Icon name={icon} color={colors.label} size={20} />}
      <BodyStrong $color={colors.label} $isCentered>
        {label}
      </BodyStrong>
    </Frame>
  );
}

/** Gives its buttons equal widths and heights, and stacks them when their text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <StretchedRow $gap="sm">
      {Children.map(
        children,
        button =>
          button && (
            <WrappingCell minWidth={MIN_BUTTON_WIDTH}>{button}</WrappingCell>
          ),
      )}
    </StretchedRow>
  );
}

const Frame = styled(Touchable)<{ $colors: ButtonColors }>`
  width: 100%;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px;
  border-width: 2px;
  border-radius: ${radius.control}px;
  border-color: ${({ theme, $colors }) => ($colors.border ? theme.colors[$colors.border] : 'transparent')};
  background-color: ${({ theme, $colors }) => ($colors.fill ? theme.colors[$colors.fill] : 'transparent')};
`;

const StretchedRow = styled(WrappingRow)`
  align-items: stretch;
`;
