import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { useTransitionProgress } from '../../hooks/useAnimatedProgress';
import { PressableRow, type ListRowProps } from '../common/ListRow';

const THUMB_TRAVEL = 18;

interface ToggleRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. */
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
    <Track $isOn={isOn}>
      <Thumb style={{ transform: [{ translateX }] }} />
    </Track>
  );
  return (
    <PressableRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={toggle}
      onPress={() => onChange(!isOn)}
    />
  );
}

const Track = styled.View<{ $isOn: boolean }>`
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
