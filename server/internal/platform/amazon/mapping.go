package amazon

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/titlematch"
)

// publicURL starts every link. The responses' own links can lack their ID.
const publicURL = "https://music.amazon.com"

func convertAlbum(item album, market string) *albumlookup.Album {
	playability := getPlayability(item, market)
	profiles := lo.Map(item.Artists, func(credit artist, _ int) model.Profile { return convertArtist(credit) })
	return &albumlookup.Album{
		Playability: playability,
		IsPartial:   len(item.Tracks) < int(item.TrackCount),
		Edition: model.Edition{
			ID:         item.ID,
			URL:        publicURL + "/albums/" + item.ID,
			Title:      model.RemoveStoreSuffix(item.Title),
			ArtistName: albumlookup.JoinProfileNames(profiles),
			Profiles:   profiles,
			Date:       convertDate(item.ReleaseDate),
			TrackCount: cmp.Or(int(item.TrackCount), len(item.Tracks)),
			Tracks: lo.Map(item.Tracks, func(albumTrack track, _ int) model.EditionTrack {
				return model.EditionTrack{ID: albumTrack.ID, Title: model.RemoveStoreSuffix(albumTrack.Title), Playability: playability}
			}),
		},
	}
}

// getPlayability ignores "eligibility", whose flags are false on live albums too.
func getPlayability(item album, market string) model.Playability {
	switch {
	case item.AvailableMarkets == nil:
		return model.PlayabilityUnknown
	case len(item.AvailableMarkets) == 0:
		return model.Unplayable
	case slices.Contains(item.AvailableMarkets, reference{ID: market}):
		return model.Playable
	default:
		return model.BlockedInMarket
	}
}

func convertDate(timestamp string) model.ReleaseDate {
	instant, err := time.Parse(time.RFC3339, timestamp)
	if err != nil {
		return model.NormalizeReleaseDate(timestamp)
	}
	return model.NewReleaseDate(instant)
}

func convertArtist(credit artist) model.Profile {
	return model.Profile{
		ID:       credit.ID,
		Name:     credit.Name,
		URL:      publicURL + "/artists/" + credit.ID,
		IsShared: albumlookup.IsVariousArtists(credit.Name),
	}
}

func addTrackDetails(item *albumlookup.Album, tracksByID map[string]track) {
	for index, editionTrack := range item.Tracks {
		details := tracksByID[editionTrack.ID]
		item.Tracks[index].ISRC = cmp.Or(model.NormalizeISRC(details.ISRC), editionTrack.ISRC)
		item.Tracks[index].ProfileIDs = lo.Map(details.Artists, func(credit artist, _ int) string { return credit.ID })
	}
}

// matchRelease requires the release's ISRCs and no others, because one ISRC also matches
// compilations. A first lookup accepts the same title with most of the ISRCs, since an
// imported track list can lack a bonus track.
func matchRelease(item *albumlookup.Album, query platform.ReleaseQuery) bool {
	isrcs := query.ListISRCs()
	if hasOnlyISRCs(item, isrcs, len(isrcs)) {
		return true
	}
	if query.StoredEdition != nil {
		return hasOnlyISRCs(item, query.StoredEdition.ISRCs(), query.StoredEdition.TrackCount)
	}
	commonCount := len(lo.Intersect(item.ISRCs(), isrcs))
	return titlematch.IsSameTitle(item.Title, query.Title) && titlematch.IsSameTrackList(commonCount, item.TrackCount, len(isrcs))
}

func hasOnlyISRCs(item *albumlookup.Album, isrcs []model.ISRC, trackCount int) bool {
	knownISRCs := item.ISRCs()
	return item.TrackCount == trackCount && len(knownISRCs) > 0 && lo.Every(isrcs, knownISRCs)
}
