package detection

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// adoptProfiles takes the profiles that have the artist's name and are credited on most of the listings.
func (e *evaluator) adoptProfiles() {
	if len(e.state.ArtistPlatform.Profiles) > 0 || e.state.ArtistPlatform.IsProfileSetByUser {
		return
	}
	var credits []model.Profile
	// Unchecked listings count, so that the few results of a failing check decide nothing.
	listingCount := 0
	for _, release := range e.state.Releases {
		if listing := e.result.Listings[release.ID]; listing.State != model.ListingMissing {
			listingCount++
			credits = append(credits, lo.UniqBy(lo.FromPtr(listing.Edition).Profiles, getProfileID)...)
		}
	}
	creditCounts := lo.CountValuesBy(credits, getProfileID)
	profiles := lo.Filter(credits, func(profile model.Profile, _ int) bool {
		return 2*creditCounts[profile.ID] > listingCount && e.hasArtistName(profile)
	})
	if len(profiles) > 0 {
		e.result.ArtistPlatform.Profiles = lo.UniqBy(profiles, getProfileID)
	}
}

func (e *evaluator) hasArtistName(profile model.Profile) bool {
	return !profile.IsShared && model.IsSameText(profile.Name, e.state.Artist.Name)
}

func (e *evaluator) includesArtistProfile(profileIDs []string) bool {
	return lo.Some(profileIDs, e.state.ArtistPlatform.ProfileIDs())
}

func getProfileID(profile model.Profile) string {
	return profile.ID
}

func listProfileIDs(edition model.Edition) []string {
	return lo.Map(edition.Profiles, func(profile model.Profile, _ int) string { return profile.ID })
}
