package detection

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// Adoption is a release after its move was finished.
type Adoption struct {
	// Release has the new distributor, UPC, ISRCs and Listings.
	Release model.Release
	// SwitchedPlatforms are those whose listing now follows another edition.
	SwitchedPlatforms []model.PlatformCode
	Events            []model.ListingEvent
}

// AdoptNewVersion makes the move's new version the release. move.Release has its Tracks and Listings loaded.
func AdoptNewVersion(artist model.Artist, move model.Move, now time.Time) Adoption {
	adoption := Adoption{Release: adoptIdentifiers(*move.Release, ListVisibleMovePlatforms(artist, move))}
	adoption.Release.DistributorID = &move.NewDistributorID
	adoption.Release.Listings = nil
	for _, row := range move.Platforms {
		listing := move.Release.GetListing(row.Platform)
		listing.IsAwaitingNewVersion = row.NewEdition == nil && listing.HasBeenLive()
		if row.NewEdition != nil && !isSameEdition(listing.Edition, *row.NewEdition) {
			listing.Edition, listing.Baseline = row.NewEdition, new(NewSnapshot(*row.NewEdition))
			if listing.State == model.ListingChanged {
				listing.State = model.ListingLive
			}
			adoption.SwitchedPlatforms = append(adoption.SwitchedPlatforms, row.Platform)
			adoption.Events = append(adoption.Events, model.ListingEvent{ListingID: listing.ID, Type: model.EventMoved, OccurredAt: now})
		}
		adoption.Release.Listings = append(adoption.Release.Listings, listing)
	}
	return adoption
}

// adoptIdentifiers takes the UPC and ISRCs that most platforms show for the new version.
func adoptIdentifiers(release model.Release, rows []model.MovePlatform) model.Release {
	editions := listAdoptableEditions(rows)
	if len(editions) == 0 {
		return release
	}
	upcCounts := lo.CountValuesBy(editions, func(edition model.Edition) model.UPC { return edition.UPC })
	edition := lo.MaxBy(editions, func(a, b model.Edition) bool { return upcCounts[a.UPC] > upcCounts[b.UPC] })

	editionTracks := matchTracks(release.Tracks, edition)
	release.UPC = edition.UPC
	release.Tracks = lo.Map(release.Tracks, func(track model.Track, _ int) model.Track {
		track.ISRC = cmp.Or(editionTracks[track.ID].ISRC, track.ISRC)
		return track
	})
	return release
}

// listAdoptableEditions returns the new versions that have a valid UPC. Mismatching ones count only when there is no other.
func listAdoptableEditions(rows []model.MovePlatform) []model.Edition {
	var editions, mismatchingEditions []model.Edition
	for _, row := range rows {
		edition := lo.FromPtr(row.NewEdition)
		if _, err := model.ParseUPC(string(edition.UPC)); err != nil {
			continue
		}
		if row.State == model.MovePlatformMismatch {
			mismatchingEditions = append(mismatchingEditions, edition)
		} else {
			editions = append(editions, edition)
		}
	}
	if len(editions) == 0 {
		return mismatchingEditions
	}
	return editions
}

// ListMoveClaims returns the recordings of the move's two versions that are not among
// catalogRecordings. Either version can stay up for weeks and must not count as foreign.
func ListMoveClaims(move model.Move, catalogRecordings []model.Recording) []model.ClaimedRecording {
	recordings := slices.Clone(move.Kit.Recordings)
	for _, row := range move.Platforms {
		recordings = append(recordings, listEditionRecordings(lo.FromPtr(row.NewEdition))...)
		recordings = append(recordings, listEditionRecordings(lo.FromPtr(move.Release.GetListing(row.Platform).Edition))...)
	}
	recordings = lo.UniqBy(recordings, func(recording model.Recording) model.ISRC { return recording.ISRC })
	return lo.FilterMap(recordings, func(recording model.Recording, _ int) (model.ClaimedRecording, bool) {
		isInCatalog := slices.ContainsFunc(catalogRecordings, func(other model.Recording) bool { return other.ISRC == recording.ISRC })
		claim := model.ClaimedRecording{ArtistID: move.ArtistID, ISRC: recording.ISRC, Title: recording.Title, Claim: model.ClaimMine}
		return claim, recording.ISRC != "" && !isInCatalog
	})
}
