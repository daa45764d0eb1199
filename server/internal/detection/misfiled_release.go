package detection

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

// detectMisfiling reports a live listing that is on someone else's profile.
func (evaluator *evaluator) detectMisfiling(listing model.Listing) {
	edition := *listing.Edition
	alert := newListingAlert(model.KindMisfiledRelease, listing)
	if !evaluator.isMisfiled(edition) {
		if evaluator.creditsArtist(edition) {
			evaluator.findings.addEnded(alert)
		}
		return
	}
	foundProfile := lo.FindOrElse(edition.Profiles, edition.Profiles[0], evaluator.hasArtistName)
	alert.Evidence.FoundTitle = edition.Title
	alert.Evidence.FoundArtistName = foundProfile.Name
	alert.Evidence.FoundProfileURL = foundProfile.URL
	alert.Evidence.ProfileURL = evaluator.state.ArtistPlatform.Profiles[0].URL
	alert.Evidence.MatchedBy = edition.MatchedBy
	evaluator.findings.addPresent(alert)
}

func (evaluator *evaluator) isMisfiled(edition model.Edition) bool {
	if len(evaluator.state.ArtistPlatform.Profiles) == 0 || len(edition.Profiles) == 0 {
		return false
	}
	isOnSharedProfile := slices.ContainsFunc(edition.Profiles, func(profile model.Profile) bool { return profile.IsShared })
	if isOnSharedProfile || evaluator.includesArtistProfile(edition.ProfileIDs()) {
		return false
	}
	if slices.ContainsFunc(edition.Profiles, evaluator.hasArtistName) {
		return true
	}
	// A collaboration can be under a joint profile, or under its first artist on a
	// platform that shows one credit. Platforms that match by UPC show them all.
	return edition.MatchedBy == model.MatchedByUPC && !evaluator.creditsArtist(edition) && !evaluator.namesArtist(edition)
}

// creditsArtist reports whether the edition or one of its tracks credits one of the artist's profiles.
func (evaluator *evaluator) creditsArtist(edition model.Edition) bool {
	return evaluator.includesArtistProfile(edition.ProfileIDs()) ||
		slices.ContainsFunc(edition.Tracks, func(track model.EditionTrack) bool { return evaluator.includesArtistProfile(track.ProfileIDs) })
}

func (evaluator *evaluator) namesArtist(edition model.Edition) bool {
	return titlematch.CreditsArtist(edition.ArtistName, evaluator.state.Artist.Name)
}
