import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBrowser, type UrlResolver } from '../../hooks/useBrowser';
import { getHost, isGoogleSignInUrl, isSecureUrl } from '../../model/url';
import { Fill, Row } from '../../theme/layout';
import {
  MAX_HEADER_FONT_SCALE,
  radius,
  SCREEN_MARGIN,
  spacing,
} from '../../theme/metrics';
import { CaptionStrong } from '../../theme/typography';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ResultMessage } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { TextLink } from '../common/TextLink';
import {
  HeaderBar,
  ScreenContainer,
  ScreenFooter,
} from '../layout/ScreenContainer';

/** Keeps the bar visible before the page reports any progress. */
const MIN_PROGRESS_PERCENT = 8;
const LOAD_ERROR_TITLE = "Couldn't load this page";

export function BrowserView({
  resolveUrl,
}: {
  resolveUrl: UrlResolver;
}): ReactElement {
  const navigation = useNavigation();
  const { WebView } = useServices();
  const browser = useBrowser(resolveUrl);
  const isLoading = browser.progress < 1 && !browser.hasLoadFailed;

  return (
    <ScreenContainer>
      <HeaderBar>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        <AddressBar url={browser.currentUrl} />
      </HeaderBar>
      <ProgressTrack>
        {isLoading && <LoadProgress progress={browser.progress} />}
      </ProgressTrack>
      <Fill>
        {browser.webViewProps && <WebView {...browser.webViewProps} />}
        {isLoading && !browser.webViewProps && <PageSkeleton />}
        {browser.hasLoadFailed && <LoadError onRetry={browser.retryLoad} />}
      </Fill>
      {isGoogleSignInUrl(browser.currentUrl) && (
        <ScreenFooter>
          <ResultMessage
            tone="warning"
            title="Google doesn't allow sign-in inside apps."
            detail="Tap “Open in browser” and sign in there."
          />
        </ScreenFooter>
      )}
      {browser.hasExternalOpenFailed && (
        <ScreenFooter>
          <ResultMessage
            tone="danger"
            title="Couldn't open this page in your browser. Check your connection and try again."
          />
        </ScreenFooter>
      )}
      <Toolbar>
        <IconButton
          icon="arrow-left"
          label="Previous page"
          isDisabled={!browser.canGoBack}
          onPress={browser.goBack}
        />
        <TextLink
          icon="open-in-new"
          label="Open in browser"
          onPress={browser.openExternally}
        />
      </Toolbar>
    </ScreenContainer>
  );
}

// A long host is cut at its start, because its end says whose site it is.
function AddressBar({ url }: { url: string }): ReactElement {
  return (
    <AddressFrame $gap="sm">
      <Icon name={isSecureUrl(url) ? 'lock' : 'web'} size={14} />
      <CaptionStrong
        role="heading"
        $color="textPrimary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        numberOfLines={1}
        ellipsizeMode="head"
      >
        {getHost(url) ?? 'Website'}
      </CaptionStrong>
    </AddressFrame>
  );
}

function LoadProgress({ progress }: { progress: number }): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <ProgressFill
      accessible
      role="progressbar"
      aria-label="Loading page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      $widthPercent={Math.max(percent, MIN_PROGRESS_PERCENT)}
    />
  );
}

function PageSkeleton(): ReactElement {
  return (
    <PageMargin>
      <Skeleton>
        <SkeletonBlock $height={36} $widthPercent={60} />
        <SkeletonBlock $height={16} $widthPercent={85} />
        <SkeletonBlock $height={160} />
      </Skeleton>
    </PageMargin>
  );
}

function LoadError({ onRetry }: { onRetry(): void }): ReactElement {
  useAnnouncement(LOAD_ERROR_TITLE);
  return (
    <ScrollContent>
      <EmptyState
        icon="web-off"
        iconColor="danger"
        title={LOAD_ERROR_TITLE}
        message="Check your connection and try again, or open it in your browser."
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </ScrollContent>
  );
}

const AddressFrame = styled(Row)`
  flex: 1;
  justify-content: center;
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const ProgressTrack = styled.View`
  height: 3px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

const ProgressFill = styled.View<{ $widthPercent: number }>`
  width: ${({ $widthPercent }) => $widthPercent}%;
  height: 3px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

const PageMargin = styled.View`
  padding: ${SCREEN_MARGIN}px;
`;

const Toolbar = styled(Row)`
  justify-content: space-between;
  padding: ${spacing.xs}px ${SCREEN_MARGIN}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
`;
