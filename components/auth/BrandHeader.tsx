import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { PLATFORM_CODES } from '../../model/platform';
import { Column } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Heading } from '../../theme/typography';
import { StatusIndicator, type RimArc } from '../common/StatusIndicator';

/** Leaves room for the form and one message on a small phone. */
const LOGO_WINDOW_HEIGHT_RATIO = 0.27;
const LOGO_ARCS = PLATFORM_CODES.map((): RimArc => ({ color: 'accent' }));

export function BrandHeader(): ReactElement {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();

  // The whole header would push the form's button and errors under the keyboard.
  if (isKeyboardVisible) {
    return (
      <Layout>
        <Wordmark>Stillspin</Wordmark>
      </Layout>
    );
  }
  return (
    <Layout $gap="sm">
      <StatusIndicator
        accessibilityLabel="Stillspin logo"
        color="accent"
        arcs={LOGO_ARCS}
        size={height * LOGO_WINDOW_HEIGHT_RATIO}
      />
      <Wordmark>Stillspin</Wordmark>
      <Tagline $color="textSecondary" $isCentered>
        Know when your music goes missing, before your listeners do.
      </Tagline>
    </Layout>
  );
}

const Layout = styled(Column)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding-bottom: ${spacing.lg}px;
`;

const Wordmark = styled(Heading)`
  font-size: 40px;
  line-height: 48px;
`;

const Tagline = styled(Body)`
  max-width: 280px;
`;
