package detection

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// PlatformState is what is stored about one artist on one platform.
type PlatformState struct {
	Artist         model.Artist
	ArtistPlatform model.ArtistPlatform
	// Releases have their Tracks loaded.
	Releases []model.Release
	// Listings and Moves are keyed by release ID. Moves holds the active ones.
	Listings map[string]model.Listing
	Moves    map[string]model.Move
	// Alerts holds the platform's current alerts.
	Alerts []model.Alert
	Claims []model.ClaimedRecording
}

// NeedsEditionSearch reports whether the lookup of a release must also find its other editions.
func (state PlatformState) NeedsEditionSearch(releaseID string) bool {
	listing := state.Listings[releaseID]
	return lo.HasKey(state.Moves, releaseID) || (listing.IsAwaitingNewVersion && !listing.State.IsLive())
}

// GetNewEditionID returns the ID of the new version that the release's move has found, or "".
func (state PlatformState) GetNewEditionID(releaseID string) string {
	return lo.FromPtr(state.getMovePlatform(releaseID).NewEdition).ID
}

// ListEditions returns the stored edition of each release that has one.
func (state PlatformState) ListEditions() []model.Edition {
	var editions []model.Edition
	for _, release := range state.Releases {
		if edition := state.Listings[release.ID].Edition; edition != nil {
			editions = append(editions, *edition)
		}
	}
	return editions
}

// getMovePlatform returns the zero value for a release without an active move.
func (state PlatformState) getMovePlatform(releaseID string) model.MovePlatform {
	for _, row := range state.Moves[releaseID].Platforms {
		if row.Platform == state.ArtistPlatform.Platform {
			return row
		}
	}
	return model.MovePlatform{}
}
