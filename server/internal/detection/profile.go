package detection

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// adoptProfiles takes the profiles that have the artist's name and are credited on most of the listings.
func (evaluator *evaluator) adoptProfiles() {
	if len(evaluator.state.ArtistPlatform.Profiles) > 0 || evaluator.state.ArtistPlatform.IsProfileSetByUser {
		return
	}
	var credits []model.Profile
	// Unchecked listings count, so that the few results of a failing check decide nothing.
	listingCount := 0
	for _, release := range evaluator.state.Releases {
		if listing := evaluator.result.Listings[release.ID]; listing.State != model.ListingMissing {
			listingCount++
			credits = append(credits, lo.UniqBy(lo.FromPtr(listing.Edition).Profiles, getProfileID)...)
		}
	}
	creditCounts := lo.CountValuesBy(credits, getProfileID)
	profiles := lo.Filter(credits, func(profile model.Profile, _ int) bool {
		return 2*creditCounts[profile.ID] > listingCount && evaluator.hasArtistName(profile)
	})
	if len(profiles) > 0 {
		evaluator.result.ArtistPlatform.Profiles = lo.UniqBy(profiles, getProfileID)
	}
}

func (evaluator *evaluator) hasArtistName(profile model.Profile) bool {
	return !profile.IsShared && model.IsSameText(profile.Name, evaluator.state.Artist.Name)
}

func (evaluator *evaluator) includesArtistProfile(profileIDs []string) bool {
	return lo.Some(profileIDs, evaluator.state.ArtistPlatform.ProfileIDs())
}

func getProfileID(profile model.Profile) string {
	return profile.ID
}
