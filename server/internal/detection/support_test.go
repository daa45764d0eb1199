package detection_test

import (
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

const releaseID = "undertow"

var (
	startTime     = time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)
	artistProfile = model.Profile{ID: "own", Name: "Harbor Lanterns", URL: "https://example.test/own"}
	otherProfile  = model.Profile{ID: "other", Name: "Mira Voss", URL: "https://example.test/other"}
	sharedProfile = model.Profile{ID: "various", Name: "Various Artists", IsShared: true}

	foundLookup        = buildFoundLookup(buildEdition())
	absentLookup       = model.Lookup{Outcome: model.OutcomeAbsent, IsEditionSearchComplete: true}
	blockedLookup      = model.Lookup{Outcome: model.OutcomeAbsent, IsBlockedInMarket: true}
	inconclusiveLookup = model.Lookup{Outcome: model.OutcomeInconclusive, Failure: &model.Failure{Reason: model.ReasonTimeout}}
)

type editionChange = func(*model.Edition)

func buildRelease() model.Release {
	return model.Release{ID: releaseID, Title: "Undertow", UPC: "400000000015", OriginalDate: "2024-03-15", Tracks: []model.Track{
		{ID: "track-1", Title: "Slack Water", ISRC: "ZZTST2400001"},
		{ID: "track-2", Title: "Riptide (Live)", ISRC: "ZZTST2400002"},
		{ID: "track-3", Title: "Landfall", ISRC: "ZZTST2400003"},
	}}
}

// buildEdition returns buildRelease as a platform shows it, with changes applied.
func buildEdition(changes ...editionChange) model.Edition {
	release := buildRelease()
	edition := model.Edition{
		ID: "old", URL: "https://example.test/old", Title: release.Title, ArtistName: artistProfile.Name, Profiles: []model.Profile{artistProfile},
		UPC: release.UPC, Date: release.OriginalDate, TrackCount: 3, MatchedBy: model.MatchedByUPC,
		Tracks: lo.Map(release.Tracks, func(track model.Track, _ int) model.EditionTrack {
			return model.EditionTrack{ID: "old-" + track.ID, Title: track.Title, ISRC: track.ISRC, Playability: model.Playable}
		}),
	}
	for _, change := range changes {
		change(&edition)
	}
	return edition
}

func setID(editionID string) editionChange {
	return func(edition *model.Edition) { edition.ID = editionID }
}

func setTitle(title string) editionChange {
	return func(edition *model.Edition) { edition.Title = title }
}

func setDate(date model.ReleaseDate) editionChange {
	return func(edition *model.Edition) { edition.Date = date }
}

func setUPC(upc model.UPC) editionChange {
	return func(edition *model.Edition) { edition.UPC = upc }
}

func setCredit(artistName string, profiles ...model.Profile) editionChange {
	return func(edition *model.Edition) { edition.ArtistName, edition.Profiles = artistName, profiles }
}

func setTracks(tracks ...model.EditionTrack) editionChange {
	return func(edition *model.Edition) { edition.Tracks, edition.TrackCount = tracks, len(tracks) }
}

func setISRCs(isrcs ...model.ISRC) editionChange {
	return func(edition *model.Edition) {
		for index, isrc := range isrcs {
			edition.Tracks[index].ISRC = isrc
		}
	}
}

func setPlayability(trackIndex int, playability model.Playability) editionChange {
	return func(edition *model.Edition) { edition.Tracks[trackIndex].Playability = playability }
}

func removeLastTrack(edition *model.Edition) {
	edition.Tracks, edition.TrackCount = edition.Tracks[:2], 2
}

func buildFoundLookup(edition model.Edition, otherEditions ...model.Edition) model.Lookup {
	return model.Lookup{Outcome: model.OutcomeFound, Edition: &edition, OtherEditions: otherEditions, IsEditionSearchComplete: true}
}

func buildChangedLookup(changes ...editionChange) model.Lookup {
	return buildFoundLookup(buildEdition(changes...))
}

// expireEdition does what YouTube's retention rule does to a listing.
func expireEdition(listing *model.Listing) {
	listing.Edition, listing.Baseline = nil, nil
}
