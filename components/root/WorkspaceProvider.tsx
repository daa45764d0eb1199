import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSession } from '../../contexts/SessionContext';
import {
  CurrentArtistContext,
  WorkspaceContext,
} from '../../contexts/WorkspaceContext';
import { useWorkspaceQuery } from '../../hooks/useWorkspaceQuery';
import { findCurrentArtist } from '../../model/workspace';
import { CenteredRow } from '../../theme/layout';
import { QueryFallback } from '../common/QueryFallback';
import { SkeletonBlock } from '../common/Skeleton';
import { HeaderBar, ScreenContainer } from '../layout/ScreenContainer';
import { StatusSummarySkeleton } from '../overview/StatusSummary';
import { SignOutControl } from '../settings/SignOutControl';

const SKELETON = (
  <>
    <StatusSummarySkeleton />
    <SkeletonBlock $height={76} />
    <SkeletonBlock $height={56} />
  </>
);

/** Renders its children once the workspace is available from the cache or the server. */
export function WorkspaceProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { themeStore } = useRuntime();
  const { uiStore } = useSession();
  const selectedArtistId = useStore(uiStore, state => state.currentArtistId);
  const query = useWorkspaceQuery();
  const workspace = query.data;
  const preference = workspace?.prefs.theme;
  const artist = workspace && findCurrentArtist(workspace, selectedArtistId);
  const artistId = artist?.id;

  useEffect(() => {
    if (preference) {
      themeStore.setState({ preference });
    }
  }, [preference, themeStore]);

  // The account's pref applies once, so that a switch on another device changes no open screen.
  useEffect(() => {
    if (artistId && !uiStore.getState().currentArtistId) {
      uiStore.setState({ currentArtistId: artistId });
    }
  }, [artistId, uiStore]);

  if (!workspace) {
    return (
      <ScreenContainer>
        <HeaderBar />
        <QueryFallback
          query={query}
          subject="your workspace"
          skeleton={SKELETON}
        />
        <CenteredRow>
          <SignOutControl variant="link" />
        </CenteredRow>
      </ScreenContainer>
    );
  }
  return (
    <WorkspaceContext value={workspace}>
      <CurrentArtistContext value={artist}>{children}</CurrentArtistContext>
    </WorkspaceContext>
  );
}
