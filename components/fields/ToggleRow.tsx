import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { useTransitionProgress } from '../../hooks/useAnimatedProgress';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { PressableRow, type ListRowProps } from '../common/ListRow';

const THUMB_TRAVEL = 18;

interface ToggleRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. Its text stays readable while it is disabled. */
export function ToggleRow({
  isOn,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const translateX = useTransitionProgress(isOn).interpolate({
    inputRange: [0, 1],
    outputRange: [0, THUMB_TRAVEL],
  });
  const toggle = (
    <Track $isOn={isOn} $isDisabled={rowProps.isDisabled}>
      <Thumb style={{ transform: [{ translateX }] }} />
    </Track>
  );
  return (
    <PressableRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      isDimmed={false}
      trailing={toggle}
      onPress={() => onChange(!isOn)}
    />
  );
}

const Track = styled.View<{ $isOn: boolean; $isDisabled?: boolean }>`
  opacity: ${({ $isDisabled }) => ($isDisabled ? DISABLED_OPACITY : 1)};
  width: 46px;
  padding: 2px;
  border-radius: 14px;
  border: 1px solid
    ${({ theme, $isOn }) => ($isOn ? theme.colors.accent : theme.colors.neutral)};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.accent : theme.colors.border)};
`;

const Thumb = styled(Animated.View)`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({ theme }) => theme.colors.toggleThumb};
`;
