import { createContext } from 'react';
import type { Artist } from '../model/artist';
import type { Workspace } from '../model/workspace';
import { useRequiredContext } from './useRequiredContext';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);
export const CurrentArtistContext = createContext<Artist | undefined>(
  undefined,
);

/** Available on every screen after sign-in. */
export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

/** Available on the tabs and the screens that open from them, but not during setup. */
export function useCurrentArtist(): Artist {
  return useRequiredContext(CurrentArtistContext, 'CurrentArtistContext');
}
