import type { PropsWithChildren, ReactElement } from 'react';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Row } from '../../theme/layout';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';

/** Keeps a screen clear of the system bars and the keyboard. */
export function ScreenContainer({
  hasTabBar,
  children,
}: PropsWithChildren<{ hasTabBar?: boolean }>): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // The keyboard covers the bottom inset, so the offset keeps the two from adding up.
  return (
    <Background behavior="padding" keyboardVerticalOffset={-bottomInset}>
      <SafeArea $insets={{ ...insets, bottom: bottomInset }}>
        {children}
      </SafeArea>
    </Background>
  );
}

export const HeaderBar = styled(Row)`
  min-height: 56px;
  gap: ${spacing.xl}px;
  padding: ${spacing.xs}px ${SCREEN_MARGIN}px;
`;

/** A screen's main actions, fixed below its scrolling body. It scrolls when large text overflows it. */
export const ScreenFooter = styled.ScrollView.attrs({
  alwaysBounceVertical: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
})`
  flex-grow: 0;
  flex-shrink: 0;
  max-height: 45%;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
`;

const Background = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const SafeArea = styled.View<{ $insets: EdgeInsets }>`
  flex: 1;
  padding: ${({ $insets: { top, right, bottom, left } }) => `${top}px ${right}px ${bottom}px ${left}px`};
`;
