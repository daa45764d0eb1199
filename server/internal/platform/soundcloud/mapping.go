package soundcloud

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/trackedition"
)

var releasePlaylistTypes = []string{"album", "ep", "single", "compilation"}

// isRelease tells an album from a playlist that the user compiled.
func (list playlist) isRelease() bool {
	return list.getUPC() != "" || slices.Contains(releasePlaylistTypes, strings.ToLower(list.PlaylistType))
}

func (list playlist) getUPC() model.UPC {
	return model.NormalizeUPC(list.EAN)
}

func (item track) getISRC() model.ISRC {
	return model.NormalizeISRC(item.ISRC)
}

// getPublicURL removes the tracking parameters, which name the operator's application.
func (item resource) getPublicURL() string {
	address, _, _ := strings.Cut(item.PermalinkURL, "?")
	return address
}

func (item upload) getDate() model.ReleaseDate {
	text := fmt.Sprintf("%04d-%02d-%02d", item.ReleaseYear, item.ReleaseMonth, item.ReleaseDay)
	knownParts, _, _ := strings.Cut(text, "-00")
	return model.NormalizeReleaseDate(knownParts)
}

// getPlayability never reports a miss: a track that the API will not play can be live
// on soundcloud.com. "access" describes the caller's country, and no other market.
func (item track) getPlayability(market, egressCountry string) model.Playability {
	usesCountryList := market != egressCountry && len(item.AvailableCountryCodes) > 0
	switch {
	case usesCountryList && slices.Contains(item.AvailableCountryCodes, market):
		return model.Playable
	case usesCountryList:
		return model.PlaybackRestricted
	case item.Access != "blocked":
		return model.Playable
	case market == egressCountry:
		return model.PlaybackRestricted
	default:
		return model.PlayabilityUnknown
	}
}

func convertUser(account user) model.Profile {
	return model.Profile{ID: account.URN, Name: account.Username, URL: account.getPublicURL()}
}

func (observer *observer) convertTrack(item track) model.EditionTrack {
	return model.EditionTrack{
		ID:          item.URN,
		Title:       item.Title,
		ISRC:        item.getISRC(),
		Playability: item.getPlayability(observer.request.Market, observer.client.egressCountry),
	}
}

// buildEdition describes tracks, which must not be empty. It takes from previous
// what tracks do not show, such as the title of an album without a playlist.
func (observer *observer) buildEdition(tracks []track, previous model.Edition) model.Edition {
	artistNames := lo.Map(tracks, func(item track, _ int) string { return cmp.Or(item.MetadataArtist, item.User.Username) })
	dates := lo.Map(tracks, func(item track, _ int) model.ReleaseDate { return item.getDate() })
	editionTracks := lo.Map(tracks, func(item track, _ int) model.EditionTrack { return observer.convertTrack(item) })
	edition := model.Edition{
		ID:         cmp.Or(previous.ID, trackedition.SelectID(editionTracks, observer.request.ScannedEditions)),
		URL:        tracks[0].getPublicURL(),
		Title:      previous.Title,
		ArtistName: trackedition.SelectValue(previous.ArtistName, artistNames),
		Profiles:   observer.listProfiles(tracks),
		Date:       trackedition.SelectValue(previous.Date, dates),
		TrackCount: len(tracks),
		Tracks:     editionTracks,
		MatchedBy:  previous.MatchedBy,
	}
	if list, hasPlaylist := observer.content.findPlaylist(edition.ID); hasPlaylist {
		edition.URL, edition.Title, edition.UPC = list.getPublicURL(), list.Title, list.getUPC()
		edition.Date = cmp.Or(list.getDate(), edition.Date)
		edition.TrackCount = max(list.TrackCount, edition.TrackCount)
	} else if len(tracks) == 1 && previous.TrackCount <= 1 {
		edition.Title = tracks[0].Title
	}
	return edition
}

// listProfiles leaves out a label's or a collaborator's account. A track has one
// uploader, so being there does not show that the artist's credit is missing.
func (observer *observer) listProfiles(tracks []track) []model.Profile {
	profiles := lo.UniqMap(tracks, func(item track, _ int) model.Profile { return convertUser(item.User) })
	return lo.Filter(profiles, func(profile model.Profile, _ int) bool {
		return slices.Contains(observer.request.ProfileIDs, profile.ID) || model.IsSameText(profile.Name, observer.request.ArtistName)
	})
}
