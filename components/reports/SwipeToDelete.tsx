import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { BodyStrong } from '../../theme/typography';
import { Icon } from '../common/Icon';

const ACTIVATION_DISTANCE = 10;
const DELETE_DISTANCE = 120;
const RETURN_DURATION_MS = 160;
/** A duration of 0 would end the swipe synchronously, before the row's press event. */
const REDUCED_RETURN_DURATION_MS = 1;

interface SwipeToDeleteProps {
  /** Identifies the gesture to gesture-handler's test utilities. */
  testID: string;
  onDelete(): void;
  /** Releasing a mouse ends a swipe with a press, which the row must ignore. */
  children(isSwiping: boolean): ReactElement;
}

/** Deletes on a swipe to the left. The row needs a delete button too, for users who cannot swipe. */
export function SwipeToDelete({
  testID,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const isMotionReduced = useReduceMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const gesture = usePanGesture({
    testID,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsSwiping(true),
    onUpdate: ({ translationX }) =>
      translateX.setValue(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && translationX <= -DELETE_DISTANCE) {
        onDelete();
        return;
      }
      Animated.timing(translateX, {
        toValue: 0,
        duration: isMotionReduced
          ? REDUCED_RETURN_DURATION_MS
          : RETURN_DURATION_MS,
        useNativeDriver: true,
      }).start(({ finished }) => setIsSwiping(!finished));
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Viewport collapsable={false}>
        {isSwiping && (
          <DeleteBackground $gap="sm" style={StyleSheet.absoluteFill}>
            <Icon name="trash-can-outline" color="onAccent" />
            <BodyStrong $color="onAccent">Delete</BodyStrong>
          </DeleteBackground>
        )}
        <Foreground style={{ transform: [{ translateX }] }}>
          {children(isSwiping)}
        </Foreground>
      </Viewport>
    </GestureDetector>
  );
}

const Viewport = styled.View`
  overflow: hidden;
`;

const DeleteBackground = styled(Row)`
  justify-content: flex-end;
  padding: 0 ${spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.danger};
`;

const Foreground = styled(Animated.View)`
  background-color: ${({ theme }) => theme.colors.background};
`;
