package catalogimport

import (
	"cmp"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/titlematch"
)

// source is a platform that releases can be imported from.
type source struct {
	platform.Client
	platform.EditionFinder
	code model.PlatformCode
}

func listSources(clients platform.Clients) []source {
	return lo.FilterMap(model.AllPlatforms, func(code model.PlatformCode, _ int) (source, bool) {
		finder, isFinder := clients[code].(platform.EditionFinder)
		return source{Client: clients[code], EditionFinder: finder, code: code}, isFinder
	})
}

func (service *Service) findSource(code model.PlatformCode) (source, bool) {
	return lo.Find(service.sources, func(source source) bool { return source.code == code })
}

// newItem returns the item for one of the source's editions.
func (source source) newItem(edition model.Edition, artistName string) model.ImportItem {
	item := model.ImportItem{UPC: edition.UPC}
	source.mergeEdition(&item, edition, artistName)
	return item
}

// mergeEdition completes item with what the source shows. The first platform's
// title replaces the file's, because checks match by title where a platform has no UPC.
func (source source) mergeEdition(item *model.ImportItem, edition model.Edition, artistName string) {
	editionTracks := lo.Map(edition.Tracks, func(track model.EditionTrack, _ int) model.Recording {
		return model.Recording{Title: track.Title, ISRC: track.ISRC}
	})
	isFirstEdition := !item.HasOutcome(model.OutcomeFound)
	if isFirstEdition {
		isOwn := titlematch.CreditsArtist(item.ArtistName, artistName) || creditsArtist(edition, artistName)
		item.Warning = model.WarningOtherArtist
		if isOwn {
			item.Warning = ""
		}
		item.Title = cmp.Or(model.RemoveStoreSuffix(edition.Title), item.Title)
		item.ArtistName = cmp.Or(edition.ArtistName, item.ArtistName)
	}
	if isFirstEdition || len(editionTracks) > len(item.Tracks) {
		item.Tracks = mergeTracks(editionTracks, item.Tracks)
	} else {
		item.Tracks = mergeTracks(item.Tracks, editionTracks)
	}
	// Spotify reports an EP as a single.
	if item.Type == "" || (item.Type == model.ReleaseSingle && edition.Type == model.ReleaseEP) {
		item.Type = edition.Type
	}
	if source.Capabilities().HasOriginalDate {
		item.PlatformDate = selectEarlierDate(item.PlatformDate, edition.Date)
	}
	item.CoverURL = cmp.Or(item.CoverURL, edition.CoverURL)
	source.setOutcome(item, model.OutcomeFound)
}

func (source source) setOutcome(item *model.ImportItem, outcome model.Outcome) {
	item.Outcomes = lo.Assign(item.Outcomes, map[model.PlatformCode]model.Outcome{source.code: outcome})
}

// hasAnswered reports whether the source has given a conclusive result for item.
func (source source) hasAnswered(item model.ImportItem) bool {
	return item.Outcomes[source.code] == model.OutcomeFound || item.Outcomes[source.code] == model.OutcomeAbsent
}

func creditsArtist(edition model.Edition, artistName string) bool {
	_, hasProfile := findProfileByName(edition, artistName)
	return hasProfile || titlematch.CreditsArtist(edition.ArtistName, artistName)
}

func findProfileByName(edition model.Edition, name string) (model.Profile, bool) {
	return lo.Find(edition.Profiles, func(profile model.Profile) bool { return model.IsSameText(profile.Name, name) })
}

// selectEarlierDate prefers the more precise of two dates that match, and a known date to an unknown one.
func selectEarlierDate(a, b model.ReleaseDate) model.ReleaseDate {
	if a.Matches(b) {
		return max(a, b)
	}
	return min(a, b)
}
