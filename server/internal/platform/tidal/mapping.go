package tidal

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/albumlookup"
)

const (
	publicURL   = "https://tidal.com"
	streamUsage = "STREAM"
)

var releaseTypes = map[string]model.ReleaseType{
	"SINGLE": model.ReleaseSingle,
	"EP":     model.ReleaseEP,
	"ALBUM":  model.ReleaseAlbum,
}

func (reader documentReader) toAlbum(album resource, artists, items []resource) *albumlookup.Album {
	edition := reader.toEdition(album, artists, items)
	playability := reader.getPlayability(album)
	areAllTracksWithheld := len(edition.Tracks) == 0 || albumlookup.CombinePlayability(edition.Tracks) == model.Unplayable
	if playability == model.Playable && areAllTracksWithheld {
		playability = model.Unplayable
	}
	return &albumlookup.Album{Edition: edition, Playability: playability, IsPartial: len(edition.Tracks) < edition.TrackCount}
}

func (reader documentReader) toEdition(album resource, artists, items []resource) model.Edition {
	tracks, videos := lo.FilterReject(items, func(item resource, _ int) bool { return isTrack(item) })
	profiles := lo.Map(artists, func(artist resource, _ int) model.Profile { return toProfile(artist) })
	// The order of the artists varies between responses.
	slices.SortFunc(profiles, func(a, b model.Profile) int { return cmp.Compare(a.ID, b.ID) })
	profiles = slices.Compact(profiles)
	coverFiles := lo.FirstOrEmpty(reader.included.getRelated(album, "coverArt")).Attributes.Files
	return model.Edition{
		ID:         album.ID,
		URL:        publicURL + "/album/" + album.ID,
		Title:      formatTitle(album.Attributes),
		ArtistName: albumlookup.JoinProfileNames(profiles),
		Profiles:   profiles,
		UPC:        model.NormalizeUPC(album.Attributes.BarcodeID),
		Date:       model.NormalizeReleaseDate(album.Attributes.ReleaseDate),
		Type:       releaseTypes[cmp.Or(album.Attributes.AlbumType, album.Attributes.DeprecatedAlbumType)],
		TrackCount: lo.FromPtrOr(album.Attributes.TrackCount, album.Attributes.ItemCount-len(videos)),
		Tracks:     lo.Map(tracks, func(track resource, _ int) model.EditionTrack { return reader.toTrack(album, track) }),
		CoverURL:   lo.MaxBy(coverFiles, func(a, b artworkFile) bool { return a.Meta.Width > b.Meta.Width }).URL,
		Provider:   lo.FirstOrEmpty(reader.included.getRelated(album, "providers")).Attributes.Name,
	}
}

func (reader documentReader) toTrack(album, track resource) model.EditionTrack {
	playability := reader.getPlayability(track)
	if playability == model.PlayabilityUnknown && reader.getUsageRules(track).IsInherited {
		playability = reader.getPlayability(album)
	}
	return model.EditionTrack{
		ID:          track.ID,
		Title:       formatTitle(track.Attributes),
		ISRC:        model.NormalizeISRC(track.Attributes.ISRC),
		ProfileIDs:  toIDs(track.Relationships["artists"].Data),
		Playability: playability,
	}
}

// getPlayability decides from the market's usage rules, else from the deprecated
// availability attribute. What the absence of both means is undocumented.
func (reader documentReader) getPlayability(item resource) model.Playability {
	rules := reader.getUsageRules(item)
	usages := slices.Concat(rules.Subscription, rules.Free, rules.Paid)
	refersToAlbum := rules.IsInherited && len(usages) == 0
	if rules.CountryCode == reader.market && !refersToAlbum {
		isStreamable := slices.Contains(usages, streamUsage) && !rules.ValidFrom.After(time.Now())
		return albumlookup.ToPlayability(&isStreamable)
	}
	if item.Attributes.Availability == nil {
		return model.PlayabilityUnknown
	}
	return albumlookup.ToPlayability(new(slices.Contains(item.Attributes.Availability, streamUsage)))
}

func (reader documentReader) getUsageRules(item resource) attributes {
	return lo.FirstOrEmpty(reader.included.getRelated(item, "usageRules")).Attributes
}

// formatTitle appends the version as other platforms show it, unless the title already contains it.
func formatTitle(item attributes) string {
	if item.Version == "" || strings.Contains(toPaddedWords(item.Title), toPaddedWords(item.Version)) {
		return item.Title
	}
	return item.Title + " (" + item.Version + ")"
}

// toPaddedWords surrounds each word with spaces, so that "Alive" does not contain the version "Live".
func toPaddedWords(text string) string {
	words := strings.FieldsFunc(strings.ToLower(text), func(r rune) bool { return strings.ContainsRune(" ()[]", r) })
	return " " + strings.Join(words, " ") + " "
}

func isTrack(item resource) bool {
	return item.Type == "tracks"
}

func toProfile(artist resource) model.Profile {
	return model.Profile{
		ID:       artist.ID,
		Name:     artist.Attributes.Name,
		URL:      publicURL + "/artist/" + artist.ID,
		IsShared: albumlookup.IsVariousArtists(artist.Attributes.Name),
	}
}

func toSummary(album resource) albumlookup.Summary {
	return albumlookup.Summary{ID: album.ID, Title: formatTitle(album.Attributes)}
}

func toIDs(resources []resource) []string {
	return lo.Map(resources, func(related resource, _ int) string { return related.ID })
}
