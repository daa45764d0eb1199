package check

import (
	"context"
	"maps"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/store"
)

// loadPlatformState reads what a request needs, which leaves out alerts and claims.
// A nil releaseID selects the whole catalog.
func loadPlatformState(
	ctx context.Context, database *store.Store, artist model.Artist, releaseID *string, code model.PlatformCode,
) (state detection.PlatformState, err error) {
	state.Artist = artist
	if state.ArtistPlatform, err = database.GetArtistPlatform(ctx, artist.ID, code); err != nil {
		return state, err
	}
	activeMoves, err := database.ListActiveMoves(ctx, artist.ID)
	if err != nil {
		return state, err
	}
	state.Moves = lo.KeyBy(activeMoves, func(move model.Move) string { return move.ReleaseID })

	if err := loadReleases(ctx, database, &state, releaseID); err != nil {
		return state, err
	}
	if releaseID != nil && state.NeedsEditionSearch(*releaseID) {
		// Only the whole catalog tells a new version from another of the artist's releases.
		err = loadReleases(ctx, database, &state, nil)
	}
	return state, err
}

func loadReleases(ctx context.Context, database *store.Store, state *detection.PlatformState, releaseID *string) (err error) {
	code := state.ArtistPlatform.Platform
	state.Releases, err = database.ListReleasesOnPlatform(ctx, state.Artist.ID, releaseID, code)
	state.Listings = lo.SliceToMap(state.Releases, func(release model.Release) (string, model.Listing) {
		return release.ID, release.GetListing(code)
	})
	return err
}

func buildRequest(state detection.PlatformState, check model.Check) platform.Request {
	request := platform.Request{
		Market:          state.Artist.Market,
		ArtistName:      state.Artist.Name,
		ProfileIDs:      state.ArtistPlatform.ProfileIDs(),
		ScanProfile:     check.IsFull(),
		ScannedEditions: lo.KeyBy(state.ArtistPlatform.ScannedEditions, func(edition model.Edition) string { return edition.ID }),
		CatalogEditions: state.ListEditions(),
	}
	for _, release := range state.Releases {
		listing := state.Listings[release.ID]
		isOtherRelease := check.ReleaseID != nil && *check.ReleaseID != release.ID
		if isOtherRelease || (check.IsConfirmation && !listing.NeedsConfirmation()) {
			continue
		}
		request.Releases = append(request.Releases, platform.ReleaseQuery{
			ReleaseID:         release.ID,
			UPC:               release.UPC,
			Title:             release.Title,
			Recordings:        release.Recordings(),
			StoredEdition:     listing.Edition,
			FindOtherEditions: state.NeedsEditionSearch(release.ID),
			NewEditionID:      state.GetNewEditionID(release.ID),
		})
	}
	return request
}

// removeOutdatedResults drops the answers to questions that state would no longer ask:
// the scan after a change of profiles, and a lookup after a move replaced the release's identifiers.
func removeOutdatedResults(result jobResult, state detection.PlatformState) model.Observation {
	observation := model.Observation{Lookups: maps.Clone(result.observation.Lookups)}
	if slices.Equal(result.request.ProfileIDs, state.ArtistPlatform.ProfileIDs()) {
		observation.ProfileScan = result.observation.ProfileScan
	}
	upcs := lo.SliceToMap(state.Releases, func(release model.Release) (string, model.UPC) { return release.ID, release.UPC })
	for _, query := range result.request.Releases {
		storedEdition := lo.FromPtr(state.Listings[query.ReleaseID].Edition)
		if query.UPC != upcs[query.ReleaseID] || lo.FromPtr(query.StoredEdition).ID != storedEdition.ID {
			delete(observation.Lookups, query.ReleaseID)
		}
	}
	return observation
}
