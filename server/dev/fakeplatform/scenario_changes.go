package fakeplatform

import (
	"fmt"
	"hash/crc32"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
)

// Values that scenarios introduce.
const (
	ChangedTitleSuffix = " (Remastered)"
	BlockedMarket      = "US"
	MoveProvider       = "Northline Distribution"
)

const (
	dateChangeDays     = 7
	foreignProvider    = "Bulkwave Uploads"
	foreignReleaseDate = "2026-11-06"
)

func removeEditions(content *catalog.Catalog, published catalog.Album) {
	for _, album := range content.FindAlbumsByUPC(published.UPC) {
		content.RemoveAlbum(album.ID)
	}
}

func restoreRelease(content *catalog.Catalog, published catalog.Album) {
	content.Restore(published.UPC)
}

func changeTitle(content *catalog.Catalog, published catalog.Album) {
	content.UpdateAlbums(published.UPC, func(album *catalog.Album) {
		album.Title = published.Title + ChangedTitleSuffix
	})
}

func changeDate(content *catalog.Catalog, published catalog.Album) {
	content.UpdateAlbums(published.UPC, func(album *catalog.Album) {
		album.Date = model.NewReleaseDate(published.Date.StartTime().AddDate(0, 0, dateChangeDays))
	})
}

func removeLastTrack(content *catalog.Catalog, published catalog.Album) {
	content.UpdateAlbums(published.UPC, func(album *catalog.Album) {
		album.Tracks = lo.Slice(album.Tracks, 0, len(published.Tracks)-1)
	})
}

func disableLastTrack(content *catalog.Catalog, published catalog.Album) {
	content.UpdateAlbums(published.UPC, func(album *catalog.Album) {
		album.Tracks[len(album.Tracks)-1].IsPlayable = false
	})
}

func creditNamesake(content *catalog.Catalog, published catalog.Album) {
	artist := published.Profiles[0]
	namesake := content.EnsureNamesakeProfile(artist.Name)
	content.UpdateAlbums(published.UPC, func(album *catalog.Album) {
		album.Profiles = lo.ReplaceAll(album.Profiles, artist, namesake)
		for index, track := range album.Tracks {
			album.Tracks[index].Profiles = lo.ReplaceAll(track.Profiles, artist, namesake)
		}
	})
}

func blockMarket(content *catalog.Catalog, published catalog.Album) {
	content.UpdateAlbums(published.UPC, func(album *catalog.Album) {
		album.BlockedCountries = []string{BlockedMarket}
	})
}

func replaceIDs(content *catalog.Catalog, published catalog.Album) {
	for _, album := range content.FindAlbumsByUPC(published.UPC) {
		content.AddAlbum(album)
		content.RemoveAlbum(album.ID)
	}
}

func addMatchingEdition(content *catalog.Catalog, published catalog.Album) {
	if slices.ContainsFunc(content.FindAlbumsByUPC(published.UPC), isMovedEdition) {
		return
	}
	edition := published
	edition.Provider = MoveProvider
	content.AddAlbum(edition)
}

func addMismatchingEdition(content *catalog.Catalog, published catalog.Album) {
	edition := published
	edition.Provider = MoveProvider
	publishUnderNewCodes(content, published.UPC, deriveNumber(ScenarioMoveMismatch, published.UPC), edition)
}

func removeOldEditions(content *catalog.Catalog, published catalog.Album) {
	for _, album := range slices.DeleteFunc(content.FindAlbumsByUPC(published.UPC), isMovedEdition) {
		content.RemoveAlbum(album.ID)
	}
}

func isMovedEdition(album catalog.Album) bool {
	return album.Provider == MoveProvider
}

func addForeignRelease(content *catalog.Catalog, published catalog.Album) {
	number := deriveNumber(ScenarioWrongCredit, published.UPC)
	title := fmt.Sprintf("Deep Sleep %d Hz", 100+number%900)
	publishUnderNewCodes(content, published.UPC, number, buildAlbum(content, Release{
		Title:      title,
		ArtistName: published.Profiles[0].Name,
		Date:       foreignReleaseDate,
		Tracks:     []Track{{Title: title}},
		Provider:   foreignProvider,
	}))
}

// deriveNumber gives each platform the same number for a scenario on one release.
func deriveNumber(scenario Scenario, upc model.UPC) uint32 {
	return crc32.ChecksumIEEE([]byte(string(scenario) + string(upc)))
}

// publishUnderNewCodes publishes album once, with a UPC and ISRCs made from number.
func publishUnderNewCodes(content *catalog.Catalog, sourceUPC model.UPC, number uint32, album catalog.Album) {
	album.UPC = model.UPC(model.AppendCheckDigit(fmt.Sprintf("7%010d", number)))
	if len(content.FindAlbumsByUPC(album.UPC)) > 0 {
		return
	}
	album.Tracks = lo.Map(album.Tracks, func(track catalog.Track, index int) catalog.Track {
		track.ISRC = model.ISRC(fmt.Sprintf("QM%07d%03d", number%1e7, index+1))
		return track
	})
	content.PublishDerived(sourceUPC, album)
}
