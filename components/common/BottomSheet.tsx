import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useTransitionProgress } from '../../hooks/useAnimatedProgress';
import { useNavigationChange } from '../../hooks/useNavigationChange';
import { Fill, Row } from '../../theme/layout';
import { radius, SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { Title } from '../../theme/typography';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 120;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
}

/** Its height follows its content up to the screen's, so long content needs its own scroll view. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useTransitionProgress(isVisible);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });

  // A modal would stay above the screen that a link or a notification opens.
  useNavigationChange(onClose);

  // The modal closes without an animation, because iOS cannot present a screen during one.
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default is portrait, even on an iPad in landscape.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Scrim style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </Scrim>
      <Container behavior="padding" $topInset={insets.top}>
        <Sheet
          $bottomInset={insets.bottom}
          style={{ transform: [{ translateY }] }}
          onAccessibilityEscape={onClose}
        >
          <Row $gap="lg">
            <Fill>
              <Title role="heading">{title}</Title>
            </Fill>
            <IconButton
              icon="close"
              label="Close sheet"
              color="textSecondary"
              onPress={onClose}
            />
          </Row>
          {children}
        </Sheet>
      </Container>
    </Modal>
  );
}

const Scrim = styled(Animated.View)`
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Container = styled.KeyboardAvoidingView.attrs({
  pointerEvents: 'box-none',
})<{ $topInset: number }>`
  flex: 1;
  justify-content: flex-end;
  padding-top: ${({ $topInset }) => $topInset + spacing.xl}px;
`;

const Sheet = styled(Animated.View)<{ $bottomInset: number }>`
  flex-shrink: 1;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${SCREEN_MARGIN}px
    ${({ $bottomInset }) => $bottomInset + spacing.lg}px;
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
