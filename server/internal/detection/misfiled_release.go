package detection

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

// detectMisfiling reports a live listing that is on someone else's profile.
func (e *evaluator) detectMisfiling(listing model.Listing) {
	edition := *listing.Edition
	alert := newListingAlert(model.KindMisfiledRelease, listing)
	if !e.isMisfiled(edition) {
		if e.creditsArtist(edition) {
			e.findings.addEnded(alert)
		}
		return
	}
	foundProfile := lo.FindOrElse(edition.Profiles, edition.Profiles[0], e.hasArtistName)
	alert.Evidence.FoundTitle = edition.Title
	alert.Evidence.FoundArtistName = foundProfile.Name
	alert.Evidence.FoundProfileURL = foundProfile.URL
	alert.Evidence.ProfileURL = e.state.ArtistPlatform.Profiles[0].URL
	alert.Evidence.MatchedBy = edition.MatchedBy
	e.findings.addPresent(alert)
}

func (e *evaluator) isMisfiled(edition model.Edition) bool {
	if len(e.state.ArtistPlatform.Profiles) == 0 || len(edition.Profiles) == 0 || e.includesArtistProfile(listProfileIDs(edition)) {
		return false
	}
	if slices.ContainsFunc(edition.Profiles, func(profile model.Profile) bool { return profile.IsShared }) {
		return false
	}
	if slices.ContainsFunc(edition.Profiles, e.hasArtistName) {
		return true
	}
	// A collaboration can be under a joint profile, or under its first artist on a
	// platform that shows one credit. Platforms that match by UPC show them all.
	return edition.MatchedBy == model.MatchedByUPC && !e.creditsArtist(edition) && !titlematch.CreditsArtist(edition.ArtistName, e.state.Artist.Name)
}

// creditsArtist reports whether the edition or one of its tracks credits one of the artist's profiles.
func (e *evaluator) creditsArtist(edition model.Edition) bool {
	return e.includesArtistProfile(listProfileIDs(edition)) ||
		slices.ContainsFunc(edition.Tracks, func(track model.EditionTrack) bool { return e.includesArtistProfile(track.ProfileIDs) })
}
